import type { ActivityParams } from '@/navigation/routes/activity';
import type { Screens } from '@/navigation/types';
import ActivitiesScreen from './ActivitiesScreen';
import ActivityScreen from './ActivityScreen';
import NewShootingScreen from './NewShootingScreen';
import TrackActivityScreen from './TrackActivityScreen';

export const activityScreens: Screens<keyof ActivityParams> = {
  Activities: ActivitiesScreen,
  Activity: ActivityScreen,
  NewShooting: NewShootingScreen,
  TrackActivity: TrackActivityScreen,
};
