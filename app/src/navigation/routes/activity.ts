import type { Paths } from './paths';

export type ActivityParams = {
  Activities: undefined;
  TrackActivity: undefined;
  NewShooting: undefined;
  Activity: { activityId: string };
};

export const activityPaths: Paths<ActivityParams> = {
  Activities: 'activity',
  TrackActivity: 'activity/track',
  NewShooting: 'activity/shooting',
  Activity: 'activity/:activityId',
};
