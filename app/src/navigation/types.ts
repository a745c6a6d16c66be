import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import type { ComponentType } from 'react';
import type { AccountParams } from './routes/account';
import type { ActivityParams } from './routes/activity';
import type { CourseParams } from './routes/course';
import type { MediaParams } from './routes/media';
import type { PlayerParams } from './routes/player';
import type { RoundParams } from './routes/round';
import type { TripParams } from './routes/trip';

export type TabParams = { Home: undefined; Trips: undefined; Courses: undefined; Profile: undefined };
export type TabName = keyof TabParams;

export type LazyParams = AccountParams &
  ActivityParams &
  CourseParams &
  MediaParams &
  PlayerParams &
  RoundParams &
  TripParams;

export type StackParams = LazyParams & {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  RoundList: undefined;
  /** `lock` opens the lock dialog. */
  Scorecard: { roundId: string; lock?: boolean };
};

type AllParams = StackParams & TabParams;
export type ScreenName = keyof AllParams;

/** A tab's actions pass up to the stack, so every screen navigates as the stack does. */
export type AppNavigation = StackNavigationProp<StackParams>;

export interface ScreenProps<Name extends ScreenName> {
  route: RouteProp<AllParams, Name>;
  navigation: AppNavigation;
}

export type Screens<Names extends ScreenName> = { [Name in Names]?: ComponentType<ScreenProps<Name>> };

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation is told of the routes
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
