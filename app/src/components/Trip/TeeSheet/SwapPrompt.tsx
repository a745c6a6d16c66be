import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import PillButton from '@/components/common/PillButton';
import { shared } from '@/styles/shared';

interface SwapPromptProps {
  name: string;
  /** Left out for a player who sits out already. */
  onSitOut?: () => void;
}

/** What to do with the tapped player. It stays low, since the groups must show above it. */
export default function SwapPrompt({ name, onSitOut }: SwapPromptProps): ReactElement {
  return (
    <View style={[shared.row, styles.prompt]}>
      <Text role="status" variant="titleSmall" numberOfLines={3} maxFontSizeMultiplier={1.3} style={shared.grow}>
        Tap who swaps with {name}
      </Text>
      {onSitOut && <PillButton label="Sit out" tone="tonal" onPress={onSitOut} />}
    </View>
  );
}

const styles = StyleSheet.create({ prompt: { minHeight: 48 } });
