import type { LinkingOptions } from '@react-navigation/native';
import { serverUrl } from '@/services/api/client';
import { lazyPaths } from './routes';
import type { StackParams } from './types';

export const linking: LinkingOptions<StackParams> = {
  prefixes: ['golftrips://', serverUrl],
  config: {
    // A screen opened by its address has the tabs behind it to go back to.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Home: '', Trips: 'trip', Courses: 'course', Profile: 'profile' } },
      RoundList: 'round',
      Scorecard: { path: 'round/:roundId', parse: { lock: (text) => text === 'true' } },
      ...lazyPaths,
    },
  },
};
