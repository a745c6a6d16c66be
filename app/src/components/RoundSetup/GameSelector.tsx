import { GAME_TYPES, rulesOf } from '@golf/core/games/registry';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import ChoiceChip from '@/components/common/ChoiceChip';
import { shared } from '@/styles/shared';
import { usualTerms, type GameTerms } from '@/utils/gameSetup';

interface GameSelectorProps {
  onAdd: (terms: GameTerms) => void;
  disabled?: boolean;
}

/** One tap adds a game on its usual terms. */
export default function GameSelector({ onAdd, disabled }: GameSelectorProps): ReactElement {
  return (
    <View style={shared.wrap}>
      {GAME_TYPES.map((type) => (
        <ChoiceChip
          key={type}
          icon="plus"
          label={rulesOf(type).title}
          accessibilityLabel={`Add ${rulesOf(type).title}`}
          disabled={disabled}
          onPress={() => onAdd(usualTerms(type))}
        />
      ))}
    </View>
  );
}
