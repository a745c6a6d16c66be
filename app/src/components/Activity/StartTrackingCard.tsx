import { trackedType, type TrackedType } from '@golf/core/schemas/activity';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import Card from '@/components/common/Card';
import LocationSettingsButton from '@/components/common/LocationSettingsButton';
import Notice from '@/components/common/Notice';
import PillButton from '@/components/common/PillButton';
import SegmentedHeader from '@/components/common/SegmentedHeader';
import { useLocationAccess } from '@/hooks/useLocationAccess';
import { messageOf } from '@/services/api/client';
import { useMe } from '@/stores/session';
import { startTracking, useTracking } from '@/stores/tracking';
import { shared } from '@/styles/shared';
import { KINDS } from './describe';

const CHOICES = trackedType.options.map((value) => ({ value, ...KINDS[value] }));

export default function StartTrackingCard(): ReactElement {
  const navigation = useNavigation();
  const me = useMe();
  const outing = useTracking((tracking) => tracking.outing);
  const { access, ask } = useLocationAccess();
  const [type, setType] = useState<TrackedType>('running');
  const open = (): void => navigation.navigate('TrackActivity');

  const start = useMutation({
    async mutationFn() {
      if ((await ask()) !== 'granted') return;
      await startTracking(me.id, type);
      open();
    },
  });

  if (outing)
    return (
      <PillButton label={`${KINDS[outing.type].label} in progress`} icon={KINDS[outing.type].icon} onPress={open} />
    );
  const denied = access === 'denied';
  return (
    <Card style={shared.stack}>
      <SegmentedHeader choiceLabel="What to track" segments={CHOICES} value={type} onChange={setType} />
      {start.error && <Notice tone="error">{messageOf(start.error)}</Notice>}
      <PillButton
        label="Start tracking"
        icon="play"
        disabled={denied}
        busy={start.isPending}
        onPress={() => start.mutate()}
      />
      {denied && (
        <>
          <Notice tone="warning" icon="map-marker-off-outline">
            Location is off for this app, so it cannot track.
          </Notice>
          <LocationSettingsButton />
        </>
      )}
    </Card>
  );
}
