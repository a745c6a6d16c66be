import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo, type ReactElement } from 'react';
import HillBar from '@/components/common/HillBar';
import HomeScreen from '@/screens/home/HomeScreen';
import RoundListScreen from '@/screens/round/RoundListScreen';
import ScorecardScreen from '@/screens/round/ScorecardScreen';
import { shared } from '@/styles/shared';
import { useAppTheme } from '@/theme';
import { linkingOptions } from './address';
import { placeToReopen, rememberPlace } from './lastPlace';
import { lazyScreen } from './lazyScreen';
import { navigationRef } from './navigationRef';
import { lazyPaths } from './routes';
import Scene from './Scene';
import type { LazyParams, StackParams, TabName, TabParams } from './types';

const Stack = createStackNavigator<StackParams>();
const Tab = createBottomTabNavigator<TabParams>();

const lazyTabs = (['Trips', 'Courses', 'Profile'] as const).map((name) => (
  <Tab.Screen key={name} name={name} component={lazyScreen(name)} />
));

const lazyStack = (Object.keys(lazyPaths) as (keyof LazyParams)[]).map((name) => (
  <Stack.Screen key={name} name={name} component={lazyScreen(name)} getId={subjectOf} />
));

/** Opening another round, trip or player from one stacks a new screen, rather than changing the one in front. */
function subjectOf({ params = {} }: { params?: object }): string {
  return Object.entries(params)
    .filter(([name]) => /^(round|trip|course|user|activity)Id$/.test(name))
    .map(([, id]) => id)
    .join();
}

const scene = ({ children }: { children: ReactElement }): ReactElement => <Scene>{children}</Scene>;
const hillBar = ({ state }: BottomTabBarProps): ReactElement => (
  <HillBar active={state.routeNames[state.index] as TabName} />
);
const documentTitle = { formatter: () => 'Golf Scorecard Trips' };

function Tabs(): ReactElement {
  return (
    <Tab.Navigator tabBar={hillBar} screenLayout={scene} backBehavior="history" screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" component={HomeScreen} />
      {lazyTabs}
    </Tab.Navigator>
  );
}

/** Every screen of a signed-in user. It reads the address when it mounts, so a link carries on after sign-in. */
export default function AppNavigator(): ReactElement {
  const { dark, colors } = useAppTheme();
  const theme = useMemo(
    () => ({ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: colors.background } }),
    [dark, colors],
  );
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linkingOptions}
      initialState={placeToReopen()}
      onReady={() => rememberPlace(navigationRef.getRootState())}
      onStateChange={rememberPlace}
      documentTitle={documentTitle}
    >
      <Stack.Navigator screenLayout={scene} screenOptions={{ headerShown: false, cardStyle: shared.fill }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="RoundList" component={RoundListScreen} />
        <Stack.Screen name="Scorecard" component={ScorecardScreen} getId={subjectOf} />
        {lazyStack}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
