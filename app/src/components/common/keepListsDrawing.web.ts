import { InteractionManager } from 'react-native';

const FRAME_MS = 16;

/**
 * react-native-web's lists draw their next rows when the browser is idle, which Chromium may not be for as long as the
 * user keeps scrolling. With a deadline set, they use a timer.
 */
export function keepListsDrawing(): void {
  InteractionManager.setDeadline(FRAME_MS);
}
