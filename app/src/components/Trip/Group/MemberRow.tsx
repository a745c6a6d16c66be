import { formatHandicap } from '@golf/core/handicap/handicapText';
import type { TripMember } from '@golf/core/schemas/trip';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { useCramped } from '@/hooks/useCramped';
import { shared } from '@/styles/shared';
import { spacing, useAppTheme } from '@/theme';
import Avatar from '../Avatar';

interface MemberRowProps {
  member: TripMember;
  isMe: boolean;
  onPress?: () => void;
}

export default function MemberRow({ member, isMe, onPress }: MemberRowProps): ReactElement {
  const { colors } = useAppTheme();
  const cramped = useCramped();
  const { name, role, userId, handicapIndex, foursome, team } = member;
  const detail = [
    isMe && 'You',
    role === 'organiser' && 'Organiser',
    !userId && 'Guest',
    foursome && `Group ${foursome}`,
    cramped && handicapIndex === null && 'No index',
  ]
    .filter(Boolean)
    .join(' · ');
  const content = (
    <>
      {!cramped && <Avatar name={name} team={team} />}
      <View style={shared.grow}>
        <Text style={[styles.name, { color: colors.onSurface }]}>{name}</Text>
        {detail ? <Text style={[styles.detail, { color: colors.onSurfaceVariant }]}>{detail}</Text> : null}
      </View>
      {handicapIndex === null && !cramped && (
        <Text maxFontSizeMultiplier={1.3} style={[styles.detail, { color: colors.onSurfaceVariant }]}>
          No index
        </Text>
      )}
      {handicapIndex !== null && (
        <Text
          maxFontSizeMultiplier={1.5}
          style={[styles.name, shared.bold, shared.figures, { color: colors.onSurface }]}
        >
          {formatHandicap(handicapIndex)}
        </Text>
      )}
      <View style={styles.chevron}>{onPress && <Icon source="chevron-right" size={20} color={colors.outline} />}</View>
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Pressable role="button" onPress={onPress} style={({ pressed }) => [styles.row, pressed && shared.pressed]}>
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 54, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xs },
  name: { fontSize: 16, lineHeight: 22 },
  detail: { fontSize: 13, lineHeight: 18 },
  chevron: { width: 20, marginHorizontal: -spacing.sm },
});
