import { pathOf } from '@golf/core/activities/track';
import { useMutation } from '@tanstack/react-query';
import { isRunningInExpoGo } from 'expo';
import { useMemo, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { KINDS, trackFigures, VISIBILITY_HINTS } from '@/components/Activity/describe';
import Figures from '@/components/Activity/Figures';
import PathCard from '@/components/Activity/PathCard';
import StartTrackingCard from '@/components/Activity/StartTrackingCard';
import ConfirmDialog from '@/components/common/ConfirmDialog';
import DetailLayout from '@/components/common/DetailLayout';
import FormLayout from '@/components/common/FormLayout';
import Muted from '@/components/common/Muted';
import Notice from '@/components/common/Notice';
import SectionTitle from '@/components/common/SectionTitle';
import VisibilitySelector from '@/components/common/VisibilitySelector';
import { useNow } from '@/hooks/useNow';
import type { ScreenProps } from '@/navigation/types';
import { saveActivity } from '@/services/api/activities';
import { messageOf } from '@/services/api/client';
import { useMe } from '@/stores/session';
import { activityOf, discardTracking, resumeTracking, useTracking, type Outing } from '@/stores/tracking';

const LOCKED_SCREEN =
  Platform.OS === 'web'
    ? 'Keep this page open. A browser stops tracking while the screen is locked.'
    : isRunningInExpoGo()
      ? 'Keep the app open. Expo Go stops tracking while the screen is locked.'
      : 'Tracking goes on while the screen is locked.';

export default function TrackActivityScreen({ navigation }: ScreenProps<'TrackActivity'>): ReactElement {
  const me = useMe();
  const { outing, track, problem } = useTracking();
  const now = useNow(1000);
  const path = useMemo(() => pathOf(track), [track]);
  const drawing = useMemo(() => path && <PathCard path={path} />, [path]);
  const [visibility, setVisibility] = useState(me.defaultVisibility);
  const [discarding, setDiscarding] = useState(false);

  async function leave(): Promise<void> {
    await discardTracking();
    navigation.popTo('Activities');
  }

  const finish = useMutation({
    async mutationFn(finished: Outing) {
      saveActivity(activityOf(finished, track, visibility));
      await leave();
    },
  });

  if (!outing) {
    return (
      <DetailLayout title="Track an activity">
        <StartTrackingCard />
      </DetailLayout>
    );
  }
  return (
    <FormLayout
      title={KINDS[outing.type].label}
      actions={[{ icon: 'delete-outline', label: 'Discard', onPress: () => setDiscarding(true) }]}
      submitLabel="Stop and save"
      form={{
        submit: () => finish.mutate(outing),
        submitting: finish.isPending,
        error: finish.error && messageOf(finish.error),
      }}
    >
      <Figures figures={trackFigures(track.distanceM, (now - Date.parse(outing.startedAt)) / 1000, me.units)} />
      {problem && (
        <Notice tone="error" action={{ label: 'Try again', onPress: () => void resumeTracking() }}>
          Tracking has stopped. {problem}
        </Notice>
      )}
      {!problem && !track.anchor && (
        <Notice icon="crosshairs-gps">Waiting for a good GPS signal. It is best under open sky.</Notice>
      )}
      {drawing}
      <Muted>{LOCKED_SCREEN}</Muted>
      <SectionTitle>Who can see it</SectionTitle>
      <VisibilitySelector value={visibility} onChange={setVisibility} hints={VISIBILITY_HINTS} />
      <ConfirmDialog
        visible={discarding}
        title="Discard this activity?"
        message="Tracking stops, and its path is erased."
        confirmLabel="Discard"
        danger
        onConfirm={leave}
        onDismiss={() => setDiscarding(false)}
      />
    </FormLayout>
  );
}
