import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import ChoiceChip from '@/components/common/ChoiceChip';
import type { Segment } from '@/components/common/SegmentedHeader';
import { spacing } from '@/theme';

interface ChipRowProps<Value> {
  label: string;
  choices: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One choice among any number, on a line that scrolls sideways to the edges of the screen. */
export default function ChipRow<Value extends string>(props: ChipRowProps<Value>): ReactElement {
  const { label, choices, value, onChange } = props;
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {choices.map((choice) => (
        <ChoiceChip
          key={choice.value}
          exclusive
          label={choice.label}
          icon={choice.icon}
          chosen={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
