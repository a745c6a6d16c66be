import type { ReactElement } from 'react';
import ScreenLayout from '@/components/common/ScreenLayout';

export default function SignInScreen(): ReactElement {
  return <ScreenLayout title="Sign in" />;
}
