import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { render } from '@testing-library/react-native';
import AppProviders from '@/components/common/AppProviders';
import Toasts from '@/components/common/Toasts';
import { navigationRef } from '@/navigation/navigationRef';
import { lazyPaths } from '@/navigation/routes';
import { queryClient } from '@/services/api/queryClient';
import { ana, signInAs } from './user';

const Stack = createStackNavigator();
const Elsewhere = () => null;

/** Draws one screen, or any component, for a signed-in user. `currentRoute` tells where it navigated. */
export function renderScreen(Screen, params?: object, user = ana) {
  queryClient.clear();
  signInAs(user);
  return render(
    <AppProviders>
      <NavigationContainer ref={navigationRef}>
        <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
          <Stack.Screen name="UnderTest" component={Screen} initialParams={params} />
          {['Tabs', 'RoundList', 'Scorecard', ...Object.keys(lazyPaths)].map((name) => (
            <Stack.Screen key={name} name={name} component={Elsewhere} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
      <Toasts />
    </AppProviders>,
  );
}

export const currentRoute = () => navigationRef.getCurrentRoute();
