import { gameStrokes } from '@golf/core/games/gameStrokes';
import { gamePlayers } from '@golf/core/games/registry';
import type { CardSetup } from '@golf/core/games/types';
import type { SideGame } from '@golf/core/schemas/sideGame';
import { counted, listed } from '@golf/core/scoring/format';
import { shortName } from '@golf/core/scoring/names';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import Muted from '@/components/common/Muted';
import { shared } from '@/styles/shared';
import { spacing } from '@/theme';

interface StrokesGivenProps {
  card: CardSetup;
  game: SideGame;
}

function where(byHole: Map<number, number>): string {
  const everywhere = Math.min(...byHole.values());
  const extra = [...byHole.keys()].filter((hole) => byHole.get(hole) !== everywhere).sort((a, b) => a - b);
  if (everywhere === 0) return `on ${listed(extra)}`;
  return `${everywhere} a hole${extra.length > 0 ? `, and another on ${listed(extra)}` : ''}`;
}

/** Who gets how many strokes in a net game, and on which holes. */
export default function StrokesGiven({ card, game }: StrokesGivenProps): ReactElement {
  const given = gameStrokes(card, game, gamePlayers(game, card));
  const scratch = given.filter(({ total }) => total === 0).map(({ player }) => shortName(player, card.players));
  return (
    <View style={styles.list}>
      {given
        .filter(({ total }) => total > 0)
        .map(({ player, total, byHole }) => (
          <Muted key={player.id}>
            <Text style={shared.bold}>
              {shortName(player, card.players)} gets {counted(total, 'stroke')}
            </Text>
            , {where(byHole)}
          </Muted>
        ))}
      <Muted>
        {listed(scratch)} {scratch.length === 1 ? 'gets' : 'get'} no strokes
      </Muted>
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.sm } });
