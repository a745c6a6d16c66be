import type { MediaParams } from '@/navigation/routes/media';
import type { Screens } from '@/navigation/types';

export const mediaScreens: Screens<keyof MediaParams> = {};
