import type { ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { pressOnSpace } from '@/components/common/pressOnSpace';
import type { Segment } from '@/components/common/SegmentedHeader';
import { spacing, TAP_TARGET, useAppTheme } from '@/theme';

interface SectionTabsProps<Value> {
  sections: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** The parts of one of a trip's tabs: underlined words, quieter than the tabs above. They scroll if they must. */
export default function SectionTabs<Value extends string>(props: SectionTabsProps<Value>): ReactElement {
  const { sections, value, onChange } = props;
  const { colors } = useAppTheme();
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={[styles.bar, { borderColor: colors.outlineVariant }]}
      contentContainerStyle={styles.tabs}
    >
      {sections.map((section) => {
        const chosen = section.value === value;
        const choose = (): void => onChange(section.value);
        return (
          <Pressable
            key={section.value}
            role="tab"
            aria-selected={chosen}
            onPress={choose}
            {...pressOnSpace(choose)}
            style={({ pressed }) => [styles.tab, pressed && { backgroundColor: colors.pressed }]}
          >
            <Text
              maxFontSizeMultiplier={1.3}
              style={[styles.label, { color: chosen ? colors.primary : colors.onSurfaceVariant }]}
            >
              {section.label}
            </Text>
            {chosen && <View style={[styles.underline, { backgroundColor: colors.primary }]} />}
          </Pressable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, marginTop: -spacing.xs, marginBottom: spacing.xs, borderBottomWidth: 1 },
  tabs: { flexGrow: 1, paddingHorizontal: spacing.md },
  tab: { flexGrow: 1, minWidth: TAP_TARGET, minHeight: TAP_TARGET, justifyContent: 'center', paddingHorizontal: 6 },
  label: { fontSize: 15, fontWeight: '600', textAlign: 'center' },
  underline: { position: 'absolute', left: spacing.xs, right: spacing.xs, bottom: 0, height: 3, borderRadius: 2 },
});
