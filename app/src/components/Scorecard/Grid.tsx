import type { Round } from '@golf/core/schemas/round';
import type { HoleBests } from '@golf/core/schemas/score';
import { holeNumbers, parOn, parOver, teeOf } from '@golf/core/scoring/holes';
import { Fragment, memo, useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFramed } from '@/hooks/useFramed';
import type { Pad } from '@/stores/pad';
import { FRAME_WIDTH, shared } from '@/styles/shared';
import { useAppTheme } from '@/theme';
import { cardSelector } from './cardModel';
import { LABELS_WIDTH, ROOMY_COLUMN, ROW_HEIGHT } from './gridStyles';
import HoleRow from './HoleRow';
import NamesRow from './NamesRow';
import NineRow, { NINE_ROW_HEIGHT } from './NineRow';
import TotalsRows from './TotalsRows';

interface GridProps {
  round: Round;
  userId: string;
  bests: HoleBests | undefined;
  pad: Pad;
  padOpen: boolean;
  nextHole: number | null;
}

const NINES = ['Out', 'In'];

/** The card: holes as rows and players as columns, between pinned names and totals. Each row reads its own scores. */
function Grid({ round, userId, bests, pad, padOpen, nextHole }: GridProps): ReactElement {
  const { colors } = useAppTheme();
  const { id, players } = round;
  const window = useWindowDimensions();
  const columnWidth = ((useFramed() ? FRAME_WIDTH : window.width) - LABELS_WIDTH) / players.length;
  const roomy = columnWidth >= ROOMY_COLUMN;

  const [wantsNet, setWantsNet] = useState(false);
  const hasNet = players.some((player) => player.courseHandicap !== null && teeOf(round, player).strokeIndex);
  const switchNet = useCallback(() => setWantsNet((wanted) => !wanted), []);
  const net = hasNet && wantsNet;
  const card = useMemo(() => cardSelector(id, { userId, net, bests }), [id, userId, net, bests]);

  const tee = teeOf(round, round);
  const holes = holeNumbers(round);
  const nines = (holes.length === 18 ? NINES : []).map((name, at) => ({
    name,
    at,
    lastHole: 9 * (at + 1),
    par: parOver(tee, holes.slice(9 * at, 9 * (at + 1))),
  }));

  const scroller = useRef<ScrollView>(null);
  const [viewHeight, setViewHeight] = useState(0);
  const rowHeight = padOpen ? ROW_HEIGHT.padOpen : ROW_HEIGHT.padClosed;
  const position = holes.indexOf(nextHole ?? 0);
  useEffect(() => {
    if (position < 0) return;
    const middle = (position + 0.5) * rowHeight + (position >= 9 ? NINE_ROW_HEIGHT : 0);
    // After the paint, as scrolling makes a browser lay the page out at once. The holes just played stay in view.
    const timer = setTimeout(() =>
      scroller.current?.scrollTo({ y: Math.max(0, middle - viewHeight * 0.6), animated: false }),
    );
    return () => clearTimeout(timer);
  }, [position, rowHeight, viewHeight]);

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
        {holes.map((hole) => {
          const nine = nines.find(({ lastHole }) => lastHole === hole);
          return (
            <Fragment key={hole}>
              <HoleRow
                card={card}
                pad={pad}
                hole={hole}
                par={parOn(tee, hole)}
                outlined={hole === nextHole}
                height={rowHeight}
                roomy={roomy}
              />
              {nine && <NineRow card={card} at={nine.at} name={nine.name} par={nine.par} />}
            </Fragment>
          );
        })}
      </ScrollView>
      <TotalsRows
        card={card}
        pars={[...nines.map(({ par }) => par), parOver(tee, holes)].join(' · ')}
        teeName={`${tee.name} tees`}
        roomy={roomy}
        net={net}
        onSwitch={hasNet ? switchNet : undefined}
      />
    </View>
  );
}

export default memo(Grid);

const styles = StyleSheet.create({ holes: { flexGrow: 1 } });
