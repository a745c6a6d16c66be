import type { MediaParams } from '@/navigation/routes/media';
import type { Screens } from '@/navigation/types';
import MediaViewerScreen from './MediaViewerScreen';

export const mediaScreens: Screens<keyof MediaParams> = { MediaViewer: MediaViewerScreen };
