import type { ReactElement } from 'react';
import ScreenLayout from '@/components/common/ScreenLayout';

export default function WelcomeScreen(): ReactElement {
  return <ScreenLayout title="Welcome" />;
}
