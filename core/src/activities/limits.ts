export const MAX_PATH_POINTS = 2000;
export const MAX_ACTIVITY_METRES = 5_000_000;
export const MAX_SHOTS = 10_000;
