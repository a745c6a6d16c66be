import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';
import Notice from '@/components/common/Notice';
import type { PositionState } from '@/hooks/usePosition';

const WHY = {
  unasked: 'Sorted by name. Allow location to see the nearest first.',
  denied: 'Sorted by name. Turn on location permission to see the nearest first.',
  unknown: 'Sorted by name, because your position could not be found.',
};

/** Says why courses are not in order of distance, and offers the way to change that. */
export default function LocationHint({ position, ask, asking }: PositionState): ReactElement | null {
  if (!position || position.status === 'found') return null;
  const askAgain = {
    label: position.status === 'unasked' ? 'Allow' : 'Try again',
    busy: asking,
    onPress: () => void ask(),
  };
  // A page cannot open the browser's settings.
  const opensSettings = position.status === 'denied' && Platform.OS !== 'web';
  return (
    <Notice
      icon="map-marker-off-outline"
      action={opensSettings ? { label: 'Settings', onPress: () => void Linking.openSettings() } : askAgain}
    >
      {WHY[position.status]}
    </Notice>
  );
}
