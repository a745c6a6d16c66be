import type { CellPlace } from '@golf/core/rounds/nextCell';
import { takesPart } from '@golf/core/rounds/roles';
import type { Round } from '@golf/core/schemas/round';
import { parOn, teeOf } from '@golf/core/scoring/holes';
import { memo, useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';
import IconAction from '@/components/common/IconAction';
import HoleCameraButton from '@/components/Media/HoleCameraButton';
import { cellAt, mayEdit, type Pad } from '@/stores/pad';
import { useMe } from '@/stores/session';
import { shared } from '@/styles/shared';
import { useAppTheme } from '@/theme';
import { formatLength } from '@/utils/units';
import CellHistoryDialog from './CellHistoryDialog';
import PadKeys from './PadKeys';
import PadStepper from './PadStepper';

interface ScorePadProps {
  round: Round;
  cursor: CellPlace;
  pad: Pad;
  compact: boolean;
}

// The icons stay as they are from tap to tap.
const PadIcon = memo(IconAction);

function ScorePad({ round, cursor, pad, compact }: ScorePadProps): ReactElement | null {
  const { colors } = useAppTheme();
  const me = useMe();
  const keys = useStore(pad.store, (state) => state.keys);
  const [showingHistory, setShowingHistory] = useState(false);
  const showHistory = useCallback(() => setShowingHistory(true), []);

  const player = round.players.find(({ id }) => id === cursor.roundPlayerId);
  if (!player) return null;
  const { hole } = cursor;
  const tee = teeOf(round, player);
  const par = parOn(tee, hole);
  const cell = cellAt(round, cursor);
  const disabled = !mayEdit(round, cursor, me.id);
  const [index, yards] = [tee.strokeIndex?.[hole - 1], tee.yardages?.[hole - 1]];
  const facts = [`Par ${par}`, index && `index ${index}`, yards && formatLength(yards, me.units)]
    .filter(Boolean)
    .join(' · ');
  const whyNot = round.status === 'locked' ? 'The round is locked' : 'Only this player or the host can enter it';

  return (
    <View role="group" aria-label="Score pad" style={styles.pad}>
      <View style={styles.line}>
        <View style={[shared.grow, styles.caption]}>
          <View style={styles.line}>
            <Text
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              style={[styles.name, styles.shrinks, { color: colors.onSurface }]}
            >
              {player.name}
            </Text>
            <Text maxFontSizeMultiplier={1.3} style={[styles.name, { color: colors.onSurface }]}>
              {` · hole ${hole}`}
            </Text>
          </View>
          <Text
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={[styles.facts, { color: colors.onSurfaceVariant }]}
          >
            {disabled ? whyNot : keys === 'putts' ? 'How many putts?' : facts}
          </Text>
        </View>
        <PadIcon icon="chevron-down" label="Close the pad" onPress={pad.close} />
      </View>
      <View style={styles.line}>
        <PadStepper
          pad={pad}
          strokes={cell?.strokes ?? null}
          pickedUp={cell?.pickedUp ?? false}
          putts={cell?.putts ?? null}
          enteringPutts={keys === 'putts'}
          disabled={disabled}
        />
        {takesPart(round) && <PadIcon icon="history" label="Who changed this score" onPress={showHistory} />}
        {takesPart(round) && <HoleCameraButton roundId={round.id} hole={hole} />}
      </View>
      <PadKeys pad={pad} keys={keys} par={par} compact={compact} disabled={disabled} />
      {showingHistory && <CellHistoryDialog round={round} place={cursor} onDismiss={() => setShowingHistory(false)} />}
    </View>
  );
}

export default memo(ScorePad);

const styles = StyleSheet.create({
  pad: { gap: 5 },
  line: { flexDirection: 'row', alignItems: 'center' },
  caption: { paddingLeft: 6 },
  name: { flexShrink: 0, fontSize: 17, fontWeight: '700' },
  shrinks: { flexShrink: 1 },
  facts: { fontSize: 13 },
});
