import type { Trip } from '@golf/core/schemas/trip';
import type { Group } from '@golf/core/schemas/tripItinerary';
import { shortName } from '@golf/core/scoring/names';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { shared } from '@/styles/shared';
import { radius, spacing, useAppTheme } from '@/theme';
import { membersWithIds } from '@/utils/tripPlan';

interface GroupLinesProps {
  trip: Trip;
  groups: Group[];
}

/** A line for each group's time and players. The viewer's own stands out. */
export default function GroupLines({ trip, groups }: GroupLinesProps): ReactElement | null {
  const { colors } = useAppTheme();
  if (groups.length === 0) return null;
  return (
    <View>
      {groups.map(({ id, time, memberIds }) => {
        const mine = memberIds.some((memberId) => memberId === trip.myMemberId);
        const color = mine ? colors.onPrimaryContainer : colors.onSurfaceVariant;
        const names = membersWithIds(trip, memberIds).map((member) =>
          member.id === trip.myMemberId ? 'You' : shortName(member, trip.members),
        );
        return (
          <View key={id} style={[styles.line, mine && { backgroundColor: colors.primaryContainer }]}>
            <Text style={[styles.text, styles.time, shared.figures, { color }]}>{time}</Text>
            <Text style={[styles.text, shared.grow, mine && shared.bold, { color }]}>{names.join(', ') || 'Open'}</Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: 6,
    paddingRight: spacing.sm,
    borderRadius: radius.chip,
  },
  text: { fontSize: 14, lineHeight: 20 },
  time: { minWidth: 48, textAlign: 'center', fontWeight: '600' },
});
