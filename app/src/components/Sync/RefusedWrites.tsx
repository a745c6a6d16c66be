import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { useShallow } from 'zustand/react/shallow';
import Card from '@/components/common/Card';
import ConfirmDialog from '@/components/common/ConfirmDialog';
import Notice from '@/components/common/Notice';
import PillButton from '@/components/common/PillButton';
import { engine } from '@/services/sync/connection';
import { roundIdOf, type Entry } from '@/services/sync/writes';
import { useSync } from '@/stores/sync';
import { shared } from '@/styles/shared';

interface RefusedWritesProps {
  /** Without one, every refused write is listed. */
  roundId?: string;
}

/** Refusals that another try cannot change. */
const FOR_GOOD = ['round_locked', 'deleted'];

export function useRefused(roundId?: string): Entry[] {
  return useSync(
    useShallow(({ entries }) =>
      entries.filter(({ write, refusal }) => refusal && (!roundId || roundIdOf(write) === roundId)),
    ),
  );
}

export function describeRefused(refused: Entry[]): string {
  const what = refused.every(({ write }) => write.kind === 'score') ? 'score' : 'change';
  return `${refused.length} ${what}${refused.length === 1 ? '' : 's'} did not count`;
}

/** Exactly what the server would not take, and why. It shows nothing where there is none. */
export default function RefusedWrites({ roundId }: RefusedWritesProps): ReactElement | null {
  const refused = useRefused(roundId);
  const [dismissing, setDismissing] = useState(false);
  if (refused.length === 0) return null;
  const reasons = [...new Set(refused.map(({ refusal }) => refusal?.message))];

  function tryAgain(): void {
    engine().queue.mark(refused, undefined);
    void engine().sender.sendNow();
  }

  return (
    <Card>
      <Notice tone="error">{describeRefused(refused)}</Notice>
      {reasons.map((reason) => (
        <View key={reason}>
          <Text variant="titleSmall">{reason}</Text>
          {refused
            .filter(({ refusal }) => refusal?.message === reason)
            .map(({ id, label }) => (
              <Text key={id} variant="bodyMedium">
                {label}
              </Text>
            ))}
        </View>
      ))}
      <View style={shared.wrap}>
        {refused.some(({ refusal }) => !FOR_GOOD.includes(refusal?.code ?? '')) && (
          <PillButton label="Try again" tone="tonal" onPress={tryAgain} />
        )}
        <PillButton label="Dismiss" tone="plain" onPress={() => setDismissing(true)} />
      </View>
      <ConfirmDialog
        visible={dismissing}
        title="Dismiss this list?"
        message="It is only on this phone, and cannot be brought back."
        confirmLabel="Dismiss list"
        danger
        onConfirm={() => engine().queue.remove(refused)}
        onDismiss={() => setDismissing(false)}
      />
    </Card>
  );
}
