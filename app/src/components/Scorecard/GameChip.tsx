import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';
import { shared } from '@/styles/shared';
import { radius, TAP_TARGET, useAppTheme } from '@/theme';

interface GameChipProps {
  sideGameId: string;
  title: string;
  summary: string;
  /** What the next hole is worth, or what the game is waiting for. */
  next: string | null;
  stalled: boolean;
  onOpen: (sideGameId: string) => void;
}

function GameChip({ sideGameId, title, summary, next, stalled, onOpen }: GameChipProps): ReactElement {
  const { colors } = useAppTheme();
  const [ground, color] = stalled
    ? [colors.tertiaryContainer, colors.onTertiaryContainer]
    : [colors.primaryContainer, colors.onPrimaryContainer];
  return (
    <Pressable
      role="button"
      onPress={() => onOpen(sideGameId)}
      style={({ pressed }) => [styles.chip, { backgroundColor: ground }, pressed && shared.pressed]}
    >
      <Text numberOfLines={1} maxFontSizeMultiplier={1.3} style={[styles.standing, { color }]}>
        <Text style={shared.bold}>{title}</Text> {summary}
      </Text>
      {next && (
        <Text numberOfLines={1} maxFontSizeMultiplier={1.3} style={[styles.next, { color }]}>
          {next}
        </Text>
      )}
    </Pressable>
  );
}

export default memo(GameChip);

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    minHeight: TAP_TARGET,
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: radius.chip,
  },
  standing: { fontSize: 14 },
  next: { fontSize: 12 },
});
