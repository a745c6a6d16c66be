import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import IconAction from '@/components/common/IconAction';
import { goBack } from '@/navigation/navigationRef';
import { shared } from '@/styles/shared';
import { useAppTheme } from '@/theme';
import SyncBadge from './SyncBadge';

interface ScorecardHeaderProps {
  courseName: string;
  /** "Hole 7", or "Locked". */
  progress: string;
  /** Left out for someone who is only watching. */
  onMenu?: () => void;
}

function ScorecardHeader({ courseName, progress, onMenu }: ScorecardHeaderProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={styles.header}>
      <IconAction icon="arrow-left" label="Back" onPress={goBack} />
      <View style={shared.grow}>
        <Text
          role="heading"
          aria-level={1}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={[styles.course, { color: colors.onSurface }]}
        >
          {courseName}
        </Text>
        <Text
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={[styles.progress, { color: colors.onSurfaceVariant }]}
        >
          {progress}
        </Text>
      </View>
      <SyncBadge />
      {onMenu && <IconAction icon="dots-vertical" label="Round menu" onPress={onMenu} />}
    </View>
  );
}

export default memo(ScorecardHeader);

const styles = StyleSheet.create({
  header: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: 2, paddingHorizontal: 4 },
  course: { fontSize: 17, fontWeight: '700' },
  progress: { fontSize: 13 },
});
