import { memo, useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Icon } from 'react-native-paper';
import type { SyncState } from '@/services/sync/state';
import { useSync } from '@/stores/sync';
import { radius, useAppTheme } from '@/theme';

function syncWords({ entries, online, unstoredIds }: SyncState): string {
  const waiting = entries.filter(({ refusal }) => !refusal).length;
  if (unstoredIds.length > 0) return 'Storage full';
  if (!online) return waiting > 0 ? `Offline · ${waiting} waiting` : 'Offline';
  return waiting > 0 ? `${waiting} waiting` : 'Saved';
}

const Badge = memo(function Badge({ words }: { words: string }): ReactElement {
  const { colors } = useAppTheme();
  const { ground, color, icon } = words.startsWith('Storage')
    ? { ground: colors.errorContainer, color: colors.onErrorContainer, icon: 'alert-circle-outline' }
    : words.startsWith('Offline')
      ? { ground: colors.tertiaryContainer, color: colors.onTertiaryContainer, icon: 'cloud-off-outline' }
      : { ground: undefined, color: colors.primary, icon: 'cloud-outline' };
  return (
    <View style={[styles.badge, { backgroundColor: ground }]}>
      <Icon source={icon} size={16} color={color} />
      <Text maxFontSizeMultiplier={1.2} style={[styles.words, { color }]}>
        {words}
      </Text>
    </View>
  );
});

/** Always says whether the server has everything: Saved, how many are waiting, or Offline. */
export default function SyncBadge(): ReactElement {
  return <Badge words={useDeferredValue(useSync(syncWords))} />;
}

const styles = StyleSheet.create({
  // Wide enough for either "Saved" or "1 waiting", so that a tap does not shift the title.
  badge: {
    minWidth: 92,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: radius.pill,
  },
  words: { fontSize: 12, fontWeight: '600' },
});
