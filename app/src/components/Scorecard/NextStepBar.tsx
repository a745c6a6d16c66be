import { cellsToFill } from '@golf/core/rounds/nextCell';
import { takesPart } from '@golf/core/rounds/roles';
import type { Round } from '@golf/core/schemas/round';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Muted from '@/components/common/Muted';
import PillButton from '@/components/common/PillButton';
import HoleCameraButton from '@/components/Media/HoleCameraButton';
import { moveHost } from '@/services/rounds/roundActions';
import type { Pad } from '@/stores/pad';
import { shared } from '@/styles/shared';

interface NextStepBarProps {
  round: Round;
  userId: string;
  hole: number;
  pad: Pad;
  onLock: () => void;
  onRecap: () => void;
}

/** Under the card while the pad is closed: what there is to do next. */
export default function NextStepBar({ round, userId, hole, pad, onLock, onRecap }: NextStepBarProps): ReactElement {
  if (round.status === 'locked') return <PillButton label="Recap" icon="trophy-outline" onPress={onRecap} />;
  const plays = round.players.some((player) => player.userId === userId);

  function start(): void {
    moveHost(round, userId);
    pad.resume();
  }
  if (round.status === 'draft' && plays) return <PillButton label="Start my group" icon="golf-tee" onPress={start} />;

  const hosts = round.hostId === userId;
  const toFill = cellsToFill(round, userId).length > 0;
  return (
    <View style={shared.row}>
      {toFill && <PillButton label="Enter scores" style={styles.step} onPress={pad.resume} />}
      {hosts && (
        <PillButton label="Lock round" tone={toFill ? 'tonal' : 'primary'} style={styles.step} onPress={onLock} />
      )}
      {!hosts && !toFill && (
        <View style={[shared.grow, shared.page]}>
          <Muted>{plays ? 'The host locks the round when every card is in.' : 'You are watching this round.'}</Muted>
        </View>
      )}
      {takesPart(round) && <HoleCameraButton roundId={round.id} hole={hole} />}
    </View>
  );
}

const styles = StyleSheet.create({ step: { flex: 1, paddingHorizontal: 8 } });
