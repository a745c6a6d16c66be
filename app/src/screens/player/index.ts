import type { PlayerParams } from '@/navigation/routes/player';
import type { Screens } from '@/navigation/types';

export const playerScreens: Screens<keyof PlayerParams | 'Profile'> = {};
