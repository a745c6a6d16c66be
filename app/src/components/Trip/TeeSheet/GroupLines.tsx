import type { Trip } from '@golf/core/schemas/trip';
import type { Group } from '@golf/core/schemas/tripItinerary';
import { shortName } from '@golf/core/scoring/names';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useCramped } from '@/hooks/useCramped';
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
  const cramped = useCramped();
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
          <View
            key={id}
            style={[
              styles.line,
              cramped ? styles.stacked : styles.beside,
              mine && { backgroundColor: colors.primaryContainer },
            ]}
          >
            <Text style={[styles.text, styles.time, !cramped && styles.column, shared.figures, { color }]}>{time}</Text>
            <Text style={[styles.text, !cramped && shared.grow, mine && shared.bold, { color }]}>
              {names.join(', ') || 'Open'}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: 6, paddingRight: spacing.sm, borderRadius: radius.chip },
  beside: { flexDirection: 'row', gap: spacing.md },
  stacked: { paddingLeft: spacing.sm },
  text: { fontSize: 14, lineHeight: 20 },
  time: { fontWeight: '600' },
  column: { minWidth: 48, paddingHorizontal: spacing.xs, textAlign: 'center' },
});
