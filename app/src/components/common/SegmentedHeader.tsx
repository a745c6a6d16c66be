import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { useCramped } from '@/hooks/useCramped';
import { shared } from '@/styles/shared';
import { spacing, TAP_TARGET, useAppTheme } from '@/theme';
import { pressOnSpace } from './pressOnSpace';

export interface Segment<Value> {
  value: Value;
  label: string;
  icon?: string;
}

interface SegmentedHeaderProps<Value> {
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Names the group, and makes it a choice in a form rather than a row of tabs. */
  choiceLabel?: string;
  disabled?: boolean;
}

/** Two to five siblings, one of them chosen. With more than three, icons sit above their labels. */
export default function SegmentedHeader<Value extends string | number>(
  props: SegmentedHeaderProps<Value>,
): ReactElement {
  const { segments, value, onChange, choiceLabel, disabled } = props;
  const { colors } = useAppTheme();
  const crowded = segments.length > 3;
  const cramped = useCramped();
  // The labels share one row, so under large text they grow only a little, and an icon beside one gives way.
  const largest = crowded ? (cramped ? 1.05 : 1.3) : 1.4;
  const showsIcons = crowded || !cramped;
  return (
    <View
      role={choiceLabel ? 'radiogroup' : 'tablist'}
      aria-label={choiceLabel}
      style={[styles.track, { backgroundColor: colors.surfaceVariant }, disabled && shared.pressed]}
    >
      {segments.map((segment) => {
        const chosen = segment.value === value;
        const choose = (): void => onChange(segment.value);
        const color = chosen ? colors.onChip : colors.onSurfaceVariant;
        return (
          <Pressable
            key={segment.value}
            {...(choiceLabel ? { role: 'radio', 'aria-checked': chosen } : { role: 'tab', 'aria-selected': chosen })}
            aria-label={segment.label}
            disabled={disabled}
            onPress={choose}
            {...(!disabled && pressOnSpace(choose))}
            style={({ pressed }) => [
              styles.segment,
              crowded && styles.stacked,
              (chosen || pressed) && { backgroundColor: chosen ? colors.chip : colors.pressed },
            ]}
          >
            {segment.icon && showsIcons && <Icon source={segment.icon} size={18} color={color} />}
            <Text
              numberOfLines={1}
              maxFontSizeMultiplier={largest}
              style={[styles.label, crowded && styles.small, { color }]}
            >
              {segment.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: 14 },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TAP_TARGET,
    minHeight: TAP_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: spacing.xs,
    borderRadius: 14,
  },
  stacked: { flexDirection: 'column', gap: 2, paddingVertical: 6, paddingHorizontal: 2 },
  label: { flexShrink: 1, fontSize: 14, fontWeight: '600' },
  small: { fontSize: 12 },
});
