import type { CupTeam } from '@golf/core/schemas/trip';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { teamColor } from '@/styles/teamColor';
import { useAppTheme } from '@/theme';

interface AvatarProps {
  name: string;
  team?: CupTeam | null;
}

function initialsOf(name: string): string {
  const words = name.trim().split(/\s+/);
  return [words[0], words.slice(1).at(-1)]
    .map((word = '') => [...word][0] ?? '')
    .join('')
    .toUpperCase();
}

/** A player's initials, on their cup team's colour where they have one. */
export default function Avatar({ name, team = null }: AvatarProps): ReactElement {
  const { colors } = useAppTheme();
  const [backgroundColor, color] =
    team === null ? [colors.primaryContainer, colors.onPrimaryContainer] : [teamColor(colors, team), colors.onTeam];
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor }]}>
      <Text allowFontScaling={false} style={[styles.initials, { color }]}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { width: 36, height: 36, borderRadius: 18, alignItems: 'center', justifyContent: 'center' },
  initials: { fontSize: 14, fontWeight: '700' },
});
