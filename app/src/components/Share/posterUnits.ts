import { PixelRatio } from 'react-native';

/** A poster is designed 360 units wide, and comes out 1080 pixels wide on every screen. */
export const POSTER_WIDTH = 360;
const PIXELS_A_UNIT = 3;

/** A capture takes a view at the screen's own density, so the poster is laid out at whatever size undoes that. */
export function units(length: number): number {
  return (length * PIXELS_A_UNIT) / PixelRatio.get();
}
