/** A season is a calendar year, where the device is. */
export function thisSeason(): number {
  return new Date().getFullYear();
}
