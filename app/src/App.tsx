import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import AppProviders from '@/components/common/AppProviders';
import CrashScreen from '@/components/common/CrashScreen';
import PhoneFrame from '@/components/common/PhoneFrame';
import Toasts from '@/components/common/Toasts';
import AppNavigator from '@/navigation/AppNavigator';
import { lazyScreen } from '@/navigation/lazyScreen';
import SignInScreen from '@/screens/account/SignInScreen';
import { reportCrash } from '@/services/crash/crashReports';
import { startApp, startAtHome } from '@/startApp';
import { useSession } from '@/stores/session';

const WelcomeScreen = lazyScreen('Welcome');

function CurrentScreen(): ReactElement {
  const user = useSession((session) => session.user);
  if (!user) return <SignInScreen />;
  if (user.country === null) return <WelcomeScreen />;
  return <AppNavigator key={user.id} />;
}

export default function App(): ReactElement | null {
  const [started, setStarted] = useState(false);
  useEffect(() => void startApp().then(() => setStarted(true)), []);
  if (!started) return null;
  return (
    <AppProviders>
      <StatusBar style="auto" />
      <PhoneFrame>
        <ErrorBoundary FallbackComponent={CrashScreen} onError={reportCrash} onReset={startAtHome}>
          <CurrentScreen />
        </ErrorBoundary>
        <Toasts />
      </PhoneFrame>
    </AppProviders>
  );
}
