import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Golf Scorecard Trips',
  slug: 'golf-scorecard-trips',
  scheme: 'golftrips',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
};

export default config;
