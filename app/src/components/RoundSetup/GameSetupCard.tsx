import { gamePlayers, gameProblem, gameSides, rulesOf } from '@golf/core/games/registry';
import type { CardSetup } from '@golf/core/games/types';
import type { TeeSet } from '@golf/core/schemas/course';
import type { SideGame } from '@golf/core/schemas/sideGame';
import { teeOf } from '@golf/core/scoring/holes';
import { shortName } from '@golf/core/scoring/names';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import Card from '@/components/common/Card';
import IconAction from '@/components/common/IconAction';
import Muted from '@/components/common/Muted';
import Notice from '@/components/common/Notice';
import StrokesGiven from '@/components/RoundGame/StrokesGiven';
import { shared } from '@/styles/shared';
import { spacing, TAP_TARGET, useAppTheme } from '@/theme';
import { describeTerms, termsOf, withSides, withTerms } from '@/utils/gameSetup';
import GameTermsEditor from './GameTermsEditor';
import LineUpEditor from './LineUpEditor';

interface GameSetupCardProps {
  game: SideGame;
  title: string;
  players: { id: string; name: string }[];
  /** Null until the round has a tee. */
  card: CardSetup | null;
  open: boolean;
  onToggle: () => void;
  onChange: (game: SideGame) => void;
  onRemove: () => void;
  onEditTee: (tee: TeeSet) => void;
}

function describeSides(game: SideGame, players: GameSetupCardProps['players']): string {
  const { lineUp } = rulesOf(game.type);
  const sides = gameSides(game, { players });
  if (lineUp === 'players' && sides.length === players.length) return 'Everyone';
  const nameOf = (playerId: string): string[] =>
    players.filter(({ id }) => id === playerId).map((player) => shortName(player, players));
  return sides
    .map((side) => side.flatMap(nameOf).join(' & '))
    .filter(Boolean)
    .join(lineUp === 'teams' ? ' v ' : ', ');
}

/** One game in the round form. Closed, it still shows its terms, its strokes and anything that stops it. */
export default function GameSetupCard(props: GameSetupCardProps): ReactElement {
  const { game, title, players, card, open, onToggle, onChange, onRemove, onEditTee } = props;
  const { colors } = useAppTheme();
  const rules = rulesOf(game.type);
  const terms = termsOf(game);
  const sides = gameSides(game, { players });
  const problem = card ? gameProblem(game, card) : rules.problem(sides, 18);
  const netCard = terms.useNet ? card : null;
  const unindexedTee =
    netCard &&
    gamePlayers(game, netCard)
      .map((player) => teeOf(netCard, player))
      .find(({ strokeIndex }) => !strokeIndex);
  const addIndexes = unindexedTee ? { label: 'Add stroke indexes', onPress: () => onEditTee(unindexedTee) } : undefined;

  return (
    <View role="group" aria-label={title}>
      <Card style={styles.card}>
        <View style={[shared.row, styles.header]}>
          <Pressable
            role="button"
            aria-label={`Set up ${title}`}
            aria-expanded={open}
            onPress={onToggle}
            style={({ pressed }) => [shared.row, shared.grow, styles.toggle, pressed && shared.pressed]}
          >
            <View style={shared.grow}>
              <Text variant="titleMedium" style={shared.bold}>
                {title}
              </Text>
              <Muted>{describeTerms(terms)}</Muted>
              {!open && <Muted>{describeSides(game, players)}</Muted>}
            </View>
            <Icon source={open ? 'chevron-up' : 'chevron-down'} size={24} color={colors.onSurfaceVariant} />
          </Pressable>
          <IconAction icon="close" label={`Remove ${title}`} color={colors.error} onPress={onRemove} />
        </View>
        {open && (
          <>
            <Text variant="bodyMedium">{rules.explanation}</Text>
            <LineUpEditor
              type={game.type}
              players={players}
              sides={sides}
              onChange={(changed) => onChange(withSides(game, changed))}
            />
            <GameTermsEditor terms={terms} onChange={(change) => onChange(withTerms(game, change))} />
          </>
        )}
        {problem ? (
          <Notice tone="warning" action={addIndexes}>
            {problem}
          </Notice>
        ) : (
          netCard && !Number.isNaN(terms.allowance) && <StrokesGiven card={netCard} game={game} />
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingVertical: spacing.md },
  header: { gap: 0, marginRight: -spacing.md },
  toggle: { minHeight: TAP_TARGET },
});
