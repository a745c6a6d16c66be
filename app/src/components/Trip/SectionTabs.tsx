import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import type { Segment } from '@/components/common/SegmentedHeader';
import { spacing, TAP_TARGET, useAppTheme } from '@/theme';

interface SectionTabsProps<Value> {
  sections: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** The parts of one of a trip's tabs: underlined words, quieter than the tabs above them. */
export default function SectionTabs<Value extends string>(props: SectionTabsProps<Value>): ReactElement {
  const { sections, value, onChange } = props;
  const { colors } = useAppTheme();
  return (
    <View role="tablist" style={[styles.tabs, { borderColor: colors.outlineVariant }]}>
      {sections.map((section) => {
        const chosen = section.value === value;
        return (
          <Pressable
            key={section.value}
            role="tab"
            aria-selected={chosen}
            onPress={() => onChange(section.value)}
            style={({ pressed }) => [styles.tab, pressed && { backgroundColor: colors.pressed }]}
          >
            <Text
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              style={[styles.label, { color: chosen ? colors.primary : colors.onSurfaceVariant }]}
            >
              {section.label}
            </Text>
            {chosen && <View style={[styles.underline, { backgroundColor: colors.primary }]} />}
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: {
    flexDirection: 'row',
    marginTop: -spacing.xs,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderBottomWidth: 1,
  },
  tab: { flexGrow: 1, flexShrink: 1, minHeight: TAP_TARGET, justifyContent: 'center', paddingHorizontal: spacing.xs },
  label: { fontSize: 15, fontWeight: '600', textAlign: 'center' },
  underline: { position: 'absolute', left: spacing.xs, right: spacing.xs, bottom: -1, height: 3, borderRadius: 2 },
});
