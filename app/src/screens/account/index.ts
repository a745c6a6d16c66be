import type { AccountParams } from '@/navigation/routes/account';
import type { Screens } from '@/navigation/types';

export const accountScreens: Screens<keyof AccountParams> = {};
