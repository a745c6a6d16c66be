import type { GameStanding } from '@golf/core/games/types';
import { memo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { spacing, useAppTheme } from '@/theme';
import GameChip from './GameChip';

interface GameStripProps {
  standings: GameStanding[];
  /** Leaves out the line of banter, where the card needs the room. */
  brief: boolean;
  onOpen: (sideGameId: string) => void;
}

/** The verdict of the game that has got furthest. Where several are level they take turns, hole by hole. */
function latestVerdict(standings: GameStanding[]): string {
  const furthest = Math.max(...standings.map(({ holes }) => holes.length));
  const level = standings.filter(({ holes, verdict }) => verdict && holes.length === furthest);
  const game = level[furthest % level.length];
  if (!game) return 'Tap a game to see it hole by hole';
  return standings.length > 1 ? `${game.title}: ${game.verdict}` : `${game.verdict}`;
}

function GameStrip({ standings, brief, onOpen }: GameStripProps): ReactElement | null {
  const { colors } = useAppTheme();
  if (standings.length === 0) return null;
  return (
    <View role="group" aria-label="Side games" style={brief && styles.brief}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.chips}>
        {standings.map(({ sideGameId, title, summary, nextWorth, waitingFor, stalled }) => (
          <GameChip
            key={sideGameId}
            {...{ sideGameId, title, summary, stalled, onOpen }}
            next={stalled ? waitingFor : nextWorth}
          />
        ))}
      </ScrollView>
      {!brief && (
        <Text
          aria-live="polite"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={[styles.verdict, { color: colors.onSurfaceVariant }]}
        >
          {latestVerdict(standings)}
        </Text>
      )}
    </View>
  );
}

export default memo(GameStrip);

const styles = StyleSheet.create({
  chips: { flexGrow: 1, gap: 6, paddingHorizontal: spacing.sm },
  brief: { paddingBottom: 4 },
  verdict: { paddingHorizontal: spacing.md, paddingVertical: 4, fontSize: 13, fontStyle: 'italic' },
});
