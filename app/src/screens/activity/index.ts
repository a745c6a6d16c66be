import type { ActivityParams } from '@/navigation/routes/activity';
import type { Screens } from '@/navigation/types';

export const activityScreens: Screens<keyof ActivityParams> = {};
