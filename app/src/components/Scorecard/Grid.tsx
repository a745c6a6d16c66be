import type { CellPlace } from '@golf/core/rounds/nextCell';
import type { Round } from '@golf/core/schemas/round';
import type { HoleBests } from '@golf/core/schemas/score';
import { teeOf } from '@golf/core/scoring/holes';
import { Fragment, memo, useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFramed } from '@/hooks/useFramed';
import { useStable } from '@/hooks/useStable';
import { FRAME_WIDTH, shared } from '@/styles/shared';
import { useAppTheme } from '@/theme';
import { cardModel } from './cardModel';
import { LABELS_WIDTH, ROOMY_COLUMN, ROW_HEIGHT } from './gridStyles';
import HoleRow from './HoleRow';
import NamesRow from './NamesRow';
import NineRow, { NINE_ROW_HEIGHT } from './NineRow';
import TotalsRows from './TotalsRows';

interface GridProps {
  round: Round;
  userId: string;
  bests: HoleBests | undefined;
  cursor: CellPlace | null;
  nextHole: number | null;
  onChoose: (place: CellPlace) => void;
}

/** The card: holes as rows and players as columns, between pinned names and totals. */
function Grid({ round, userId, bests, cursor, nextHole, onChoose }: GridProps): ReactElement {
  const { colors } = useAppTheme();
  const { players } = round;
  const window = useWindowDimensions();
  const columnWidth = ((useFramed() ? FRAME_WIDTH : window.width) - LABELS_WIDTH) / players.length;
  const roomy = columnWidth >= ROOMY_COLUMN;

  const [wantsNet, setWantsNet] = useState(false);
  const hasNet = players.some((player) => player.courseHandicap !== null && teeOf(round, player).strokeIndex);
  const switchNet = useCallback(() => setWantsNet((wanted) => !wanted), []);
  const net = hasNet && wantsNet;
  const view = useMemo(() => ({ userId, net, bests }), [userId, net, bests]);
  const model = useStable(useMemo(() => cardModel(round, view), [round, view]));
  const names = useMemo(() => players.map(({ name }) => name), [players]);

  const scroller = useRef<ScrollView>(null);
  const [viewHeight, setViewHeight] = useState(0);
  const minHeight = cursor ? ROW_HEIGHT.padOpen : ROW_HEIGHT.padClosed;
  const position = model.holes.findIndex(({ hole }) => hole === nextHole);
  useEffect(() => {
    if (position < 0) return;
    const middle = (position + 0.5) * minHeight + (position >= 9 ? NINE_ROW_HEIGHT : 0);
    // After the paint, as scrolling makes a browser lay the page out at once. The holes just played stay in view.
    const timer = setTimeout(() =>
      scroller.current?.scrollTo({ y: Math.max(0, middle - viewHeight * 0.6), animated: false }),
    );
    return () => clearTimeout(timer);
  }, [position, minHeight, viewHeight]);

  return (
    <View style={[shared.fill, { backgroundColor: colors.surface }]}>
      <NamesRow players={players} columnWidth={columnWidth} />
      <ScrollView
        ref={scroller}
        tabIndex={0}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.holes}
        onLayout={({ nativeEvent }) => setViewHeight(nativeEvent.layout.height)}
      >
        {model.holes.map((row) => {
          const nine = model.nines.find(({ lastHole }) => lastHole === row.hole);
          return (
            <Fragment key={row.hole}>
              <HoleRow
                row={row}
                names={names}
                chosenId={cursor?.hole === row.hole ? cursor.roundPlayerId : null}
                outlined={row.hole === nextHole}
                minHeight={minHeight}
                roomy={roomy}
                onChoose={onChoose}
              />
              {nine && <NineRow nine={nine} />}
            </Fragment>
          );
        })}
      </ScrollView>
      <TotalsRows
        model={model}
        names={names}
        teeName={`${teeOf(round, round).name} tees`}
        roomy={roomy}
        net={net}
        onSwitch={hasNet ? switchNet : undefined}
      />
    </View>
  );
}

export default memo(Grid);

const styles = StyleSheet.create({ holes: { flexGrow: 1 } });
