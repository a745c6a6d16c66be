import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import ChoiceChip from '@/components/common/ChoiceChip';
import type { Segment } from '@/components/common/SegmentedHeader';
import { spacing } from '@/theme';

interface ChipRowProps<Value> {
  label: string;
  choices: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** How much of the row shows before a chip that starts out chosen. */
const LEAD_IN = 160;

/** One choice among any number, on a line that scrolls sideways to the edges of the screen. */
export default function ChipRow<Value extends string>(props: ChipRowProps<Value>): ReactElement {
  const { label, choices, value, onChange } = props;
  const row = useRef<ScrollView>(null);
  const reveal = (x: number): void => row.current?.scrollTo({ x: Math.max(0, x - LEAD_IN), animated: false });
  return (
    <ScrollView
      ref={row}
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {choices.map((choice) => (
        <View key={choice.value} onLayout={({ nativeEvent }) => choice.value === value && reveal(nativeEvent.layout.x)}>
          <ChoiceChip
            exclusive
            label={choice.label}
            icon={choice.icon}
            chosen={choice.value === value}
            onPress={() => onChange(choice.value)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
