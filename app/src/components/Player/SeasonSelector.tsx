import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import IconAction from '@/components/common/IconAction';
import { shared } from '@/styles/shared';
import { thisSeason } from '@/utils/seasons';

interface SeasonSelectorProps {
  season: number;
  earliest: number;
  onChange: (season: number) => void;
}

export default function SeasonSelector({ season, earliest, onChange }: SeasonSelectorProps): ReactElement {
  return (
    <View style={shared.row}>
      <Text role="heading" aria-level={2} variant="titleMedium" style={[shared.grow, shared.bold]}>
        {season} season
      </Text>
      <IconAction
        icon="chevron-left"
        label="Earlier season"
        disabled={season <= earliest}
        onPress={() => onChange(season - 1)}
      />
      <IconAction
        icon="chevron-right"
        label="Later season"
        disabled={season >= thisSeason()}
        onPress={() => onChange(season + 1)}
      />
    </View>
  );
}
