import { gameStandings } from '@golf/core/games/standings';
import { cellToResume, type CellPlace } from '@golf/core/rounds/nextCell';
import type { Round } from '@golf/core/schemas/round';
import type { HoleBests } from '@golf/core/schemas/score';
import { cardGaps } from '@golf/core/scoring/gaps';
import { playingOrder } from '@golf/core/scoring/holes';
import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Pad } from '@/stores/pad';
import { useMe } from '@/stores/session';
import { shared } from '@/styles/shared';
import { useAppTheme } from '@/theme';
import GameStrip from './GameStrip';
import Grid from './Grid';
import LockDialog from './LockDialog';
import NextStepBar from './NextStepBar';
import ScorecardHeader from './ScorecardHeader';
import ScorecardMenu from './ScorecardMenu';
import ScorePad from './ScorePad';
import SyncNotices from './SyncNotices';
import WolfPrompts from './WolfPrompts';

export interface ScorecardProps {
  round: Round;
  pad: Pad;
  chosen: CellPlace | null;
  bests: HoleBests | undefined;
  locking: boolean;
  /** The last lock was refused because the card had changed. */
  askingAgain: boolean;
  onLocking: (locking: boolean) => void;
  onRecap: () => void;
}

/** Below this height the open pad would leave the card only a row or two. */
const SHORT_SCREEN = 640;

/** The hole that the user scores next, or for someone with nothing to fill, that the group is on. */
function holeInPlay(round: Round, userId: string): number | null {
  if (round.status === 'locked') return null;
  const gaps = cardGaps(round);
  const nobodyScored = (hole: number): boolean => gaps.length > 0 && gaps.every(({ holes }) => holes.includes(hole));
  return cellToResume(round, userId)?.hole ?? playingOrder(round).find(nobodyScored) ?? null;
}

function progressOf(round: Round, hole: number | null): string {
  if (round.status === 'locked') return 'Locked';
  if (round.status === 'draft') return 'Not started';
  return hole ? `Hole ${hole}` : 'Last hole played';
}

function Scorecard({
  round,
  pad,
  chosen,
  bests,
  locking,
  askingAgain,
  onLocking,
  onRecap,
}: ScorecardProps): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const short = useWindowDimensions().height < SHORT_SCREEN;
  const navigation = useNavigation();
  const userId = useMe().id;
  const roundId = round.id;
  const [menuOpen, setMenuOpen] = useState(false);
  const openMenu = useCallback(() => setMenuOpen(true), []);
  const openGame = useCallback(
    (sideGameId: string) => navigation.navigate('Game', { roundId, sideGameId }),
    [navigation, roundId],
  );

  // The host can remove the chosen cell's player or hole from another phone.
  const order = playingOrder(round);
  const seated = round.players.some(({ id }) => id === chosen?.roundPlayerId);
  const cursor = seated && chosen && order.includes(chosen.hole) ? chosen : null;
  const hole = cursor?.hole ?? holeInPlay(round, userId);
  const standings = useMemo(() => gameStandings(round), [round]);
  const mayLock = round.hostId === userId && round.status !== 'locked';

  return (
    <View style={[shared.fill, { backgroundColor: colors.background, paddingTop: insets.top }]}>
      <ScorecardHeader
        courseName={round.courseName}
        progress={progressOf(round, hole)}
        onMenu={round.myVisibility ? openMenu : undefined}
      />
      <SyncNotices roundId={roundId} />
      <GameStrip standings={standings} brief={short && cursor !== null} onOpen={openGame} />
      <Grid round={round} userId={userId} bests={bests} pad={pad} padOpen={cursor !== null} nextHole={hole} />
      <View style={[styles.controls, { backgroundColor: colors.cardBand, paddingBottom: insets.bottom + 6 }]}>
        <WolfPrompts round={round} standings={standings} hole={cursor?.hole} userId={userId} />
        {cursor ? (
          <ScorePad round={round} cursor={cursor} pad={pad} compact={short} />
        ) : (
          <NextStepBar
            round={round}
            userId={userId}
            hole={hole ?? order.at(-1) ?? 1}
            pad={pad}
            onLock={() => onLocking(true)}
            onRecap={onRecap}
          />
        )}
      </View>
      {menuOpen && (
        <ScorecardMenu
          round={round}
          inCharge={mayLock}
          onLock={() => onLocking(true)}
          onDismiss={() => setMenuOpen(false)}
        />
      )}
      {locking && mayLock && (
        <LockDialog round={round} standings={standings} askingAgain={askingAgain} onDismiss={() => onLocking(false)} />
      )}
    </View>
  );
}

export default memo(Scorecard);

const styles = StyleSheet.create({ controls: { gap: 5, paddingHorizontal: 6, paddingTop: 6 } });
