import { rulesOf } from '@golf/core/games/registry';
import type { GameType } from '@golf/core/schemas/sideGame';
import { shortName } from '@golf/core/scoring/names';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import ChoiceChip from '@/components/common/ChoiceChip';
import Field from '@/components/common/Field';
import Muted from '@/components/common/Muted';
import PillButton from '@/components/common/PillButton';
import { useCramped } from '@/hooks/useCramped';
import { shared } from '@/styles/shared';
import { TAP_TARGET } from '@/theme';
import { shuffleSides, togglePlayer, withoutSpareTeams } from '@/utils/gameSetup';

interface LineUpEditorProps {
  type: GameType;
  players: { id: string; name: string }[];
  sides: string[][];
  onChange: (sides: string[][]) => void;
}

/** Who plays a game, set by tapping names: in or out, into teams, or into an order. */
export default function LineUpEditor({ type, players, sides, onChange }: LineUpEditorProps): ReactElement {
  const { lineUp } = rulesOf(type);
  const cramped = useCramped(340);
  const playing = sides.flat();
  const benched = players.map(({ id }) => id).filter((id) => !playing.includes(id));

  const chips = (ids: string[]): ReactElement => (
    <View style={[shared.wrap, styles.chips]}>
      {ids.length === 0 && <Muted>Tap a name below</Muted>}
      {ids.map((id) => {
        const player = players.find((other) => other.id === id) ?? { id, name: '' };
        const chosen = playing.includes(id);
        const turn = lineUp === 'order' && chosen ? `${playing.indexOf(id) + 1}. ` : '';
        return (
          <ChoiceChip
            key={id}
            label={turn + shortName(player, players)}
            accessibilityLabel={turn + player.name}
            chosen={chosen}
            onPress={() => onChange(togglePlayer(type, sides, id))}
          />
        );
      })}
    </View>
  );

  if (lineUp === 'players') return <Field label="Playing">{chips(players.map(({ id }) => id))}</Field>;
  return (
    <>
      {lineUp === 'order' ? (
        <Field label="Order as wolf">{chips(playing)}</Field>
      ) : (
        withoutSpareTeams(sides).map((team, at) => (
          <Field key={at} label={`Team ${at + 1}`}>
            {chips(team)}
          </Field>
        ))
      )}
      {benched.length > 0 && <Field label="Not in this game">{chips(benched)}</Field>}
      <View style={shared.wrap}>
        <Muted style={cramped ? shared.beside : shared.grow}>
          Tap a name to take them out, and again to place them.
        </Muted>
        {playing.length > 2 && (
          <PillButton
            label="Shuffle"
            icon="shuffle-variant"
            tone="tonal"
            onPress={() => onChange(shuffleSides(sides))}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ chips: { minHeight: TAP_TARGET, alignContent: 'center' } });
