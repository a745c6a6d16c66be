import { formatHandicap } from '@golf/core/handicap/handicapText';
import type { PlayerResult } from '@golf/core/schemas/results';
import type { Round, RoundPlayer } from '@golf/core/schemas/round';
import { counted, formatToPar } from '@golf/core/scoring/format';
import { teeOf } from '@golf/core/scoring/holes';
import { shortName } from '@golf/core/scoring/names';
import { playerResult } from '@golf/core/scoring/playerResult';
import { rankBy } from '@golf/core/scoring/ranking';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import Card from '@/components/common/Card';
import Muted from '@/components/common/Muted';
import SectionTitle from '@/components/common/SectionTitle';
import { useCramped } from '@/hooks/useCramped';
import { shared } from '@/styles/shared';
import { spacing, useAppTheme } from '@/theme';
import { formatTotal } from '@/utils/boardText';

interface FinalScoresCardProps {
  round: Round;
}

function detailsOf(round: Round, player: RoundPlayer, result: PlayerResult): string[] {
  const details = [
    player.courseHandicap !== null && `Played off\u00a0${formatHandicap(player.courseHandicap, 'course')}`,
    round.tees.length > 1 && `${teeOf(round, player).name} tee`,
    player.withdrawn && 'Withdrew',
    !result.complete && counted(result.holesPlayed, 'hole'),
    result.putts !== null && counted(result.putts, 'putt').replace(' ', '\u00a0'),
  ];
  return details.filter((detail) => detail !== false);
}

export default function FinalScoresCard({ round }: FinalScoresCardProps): ReactElement {
  const { colors } = useAppTheme();
  const [byNet, setByNet] = useState(false);
  const cramped = useCramped();
  // Beside three columns on a small phone, a long surname would break in the middle.
  const shortens = useCramped(360) && !cramped;
  const figureStyle = cramped ? shared.grow : styles.figure;
  const results = round.players.map((player) => ({ player, result: playerResult(round, player) }));
  const hasNet = results.some(({ result }) => result.net !== null);
  const board = rankBy(results, ({ result }) => {
    const toPar = byNet ? result.netToPar : result.toPar;
    // As on the shared picture, only a full card has a place: level par after three holes beats nobody.
    return result.complete ? toPar : null;
  });
  const order = { label: byNet ? 'Rank by gross' : 'Rank by net', icon: 'sort', onPress: () => setByNet(!byNet) };

  return (
    <>
      <SectionTitle action={hasNet && board.length > 1 ? order : undefined}>Final scores</SectionTitle>
      <Card style={styles.card}>
        <View aria-hidden style={[shared.row, styles.headings]}>
          {['Gross', 'To par', ...(hasNet ? ['Net'] : [])].map((heading) => (
            <Muted
              key={heading}
              maxFontSizeMultiplier={cramped ? undefined : 1.1}
              style={[figureStyle, styles.heading, styles.right]}
            >
              {heading}
            </Muted>
          ))}
        </View>
        {board.map(({ item: { player, result }, rank }) => {
          const leads = rank === 1 && board.length > 1;
          const details = detailsOf(round, player, result);
          const gross = formatTotal({ total: result.gross, pickedUp: result.pickedUp });
          const toPar = result.toPar === null ? '–' : formatToPar(result.toPar);
          const spoken = [
            `${rank ?? 'Unranked'}. ${player.name}`,
            `gross ${gross}`,
            toPar,
            ...(result.net === null ? [] : [`net ${result.net}`]),
            ...details,
          ];
          return (
            <View
              key={player.id}
              accessible
              role="group"
              aria-label={spoken.join(', ')}
              style={cramped ? undefined : shared.row}
            >
              <View style={[shared.row, !cramped && shared.grow]}>
                <View style={[styles.rank, { backgroundColor: leads ? colors.leader : colors.surfaceVariant }]}>
                  {leads ? (
                    <Icon source="crown" size={18} color={colors.onLeader} />
                  ) : (
                    <Text maxFontSizeMultiplier={1.2}>{rank ?? '–'}</Text>
                  )}
                </View>
                <View style={shared.grow}>
                  <Text variant="bodyLarge" style={shared.bold}>
                    {shortens ? shortName(player, round.players) : player.name}
                  </Text>
                  {details.length > 0 && <Muted style={styles.heading}>{details.join(' · ')}</Muted>}
                </View>
              </View>
              <View style={shared.row}>
                {[gross, toPar, ...(hasNet ? [result.net ?? '–'] : [])].map((figure, column) => (
                  <Text
                    key={column}
                    variant="bodyLarge"
                    maxFontSizeMultiplier={cramped ? undefined : 1.2}
                    style={[figureStyle, styles.right, shared.figures, column === (byNet ? 2 : 0) && shared.bold]}
                  >
                    {figure}
                  </Text>
                ))}
              </View>
            </View>
          );
        })}
        {results.some(({ result }) => result.pickedUp) && (
          <Muted>* Includes a pick-up, counted as the most that the hole allows.</Muted>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, gap: spacing.md },
  headings: { justifyContent: 'flex-end', marginBottom: -spacing.sm },
  heading: { fontSize: 12, lineHeight: 16 },
  figure: { width: 40 },
  right: { textAlign: 'right' },
  rank: { width: 28, height: 28, borderRadius: 14, alignItems: 'center', justifyContent: 'center' },
});
