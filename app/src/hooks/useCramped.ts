import { useWindowDimensions } from 'react-native';

/** A 320 px phone at 1.3 times the text size falls short of this, and so does any phone at twice the size. */
const SIDE_BY_SIDE = 260;

/** Whether the screen, at the user's text size, is narrower than `needed` px would be at the usual size. */
export function useCramped(needed = SIDE_BY_SIDE): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < needed;
}
