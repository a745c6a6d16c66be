import { formatHandicap } from '@golf/core/handicap/handicapText';
import type { TripMember } from '@golf/core/schemas/trip';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View, type StyleProp, type ViewStyle } from 'react-native';
import { shared } from '@/styles/shared';
import { teamColor } from '@/styles/teamColor';
import { radius, spacing, useAppTheme } from '@/theme';

interface PlayerTileProps {
  member: TripMember;
  /** Follows the index, such as the name of their cup team. */
  note?: string;
  selected?: boolean;
  isMe?: boolean;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A player and their trip index, edged in their cup team's colour. */
export default function PlayerTile({ member, note, selected, isMe, onPress, style }: PlayerTileProps): ReactElement {
  const { colors } = useAppTheme();
  const { name, handicapIndex, team } = member;
  const resting = isMe ? colors.primaryContainer : colors.cardBand;
  const look = [styles.tile, { backgroundColor: selected ? colors.primary : resting }, style];
  const index = handicapIndex === null ? 'No index' : formatHandicap(handicapIndex);
  const content = (
    <>
      {team !== null && <View style={[styles.edge, { backgroundColor: teamColor(colors, team) }]} />}
      <Text numberOfLines={2} style={[styles.name, { color: selected ? colors.onPrimary : colors.onSurface }]}>
        {name}
      </Text>
      <Text numberOfLines={2} style={[styles.index, { color: selected ? colors.onPrimary : colors.onSurfaceVariant }]}>
        {[index, isMe && 'You', note].filter(Boolean).join(' · ')}
      </Text>
    </>
  );
  if (!onPress) return <View style={look}>{content}</View>;
  return (
    <Pressable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      onPress={onPress}
      style={({ pressed }) => [look, pressed && shared.pressed]}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    minHeight: 52,
    justifyContent: 'center',
    paddingLeft: 14,
    paddingRight: spacing.sm,
    paddingVertical: 6,
    borderRadius: radius.chip,
    overflow: 'hidden',
  },
  edge: { position: 'absolute', left: 0, top: 0, bottom: 0, width: 5 },
  name: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  index: { fontSize: 13, lineHeight: 18 },
});
