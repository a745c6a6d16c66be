import type { ReactElement } from 'react';
import ScreenLayout from '@/components/common/ScreenLayout';

export default function ScorecardScreen(): ReactElement {
  return <ScreenLayout title="Scorecard" />;
}
