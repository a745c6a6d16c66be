/** Limits of a round that both the screens and the wire schemas apply. */
export const MAX_PLAYERS = 10;
export const MAX_STROKES = 15;
export const MAX_SIDE_GAMES = 20;
export const MAX_STAKE = 1000;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_WRITES_PER_BATCH = 400;
export const PAGE_SIZE = 50;

/** How long a host must be away before another player may take the role. */
export const HOST_AWAY_MINUTES = 15;

/** The name on a seat whose account was deleted. */
export const FORMER_PLAYER = 'Former player';
