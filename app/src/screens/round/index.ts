import type { RoundParams } from '@/navigation/routes/round';
import type { Screens } from '@/navigation/types';

export const roundScreens: Screens<keyof RoundParams> = {};
