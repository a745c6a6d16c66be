import type { TripSummary } from '@golf/core/schemas/trip';
import { counted } from '@golf/core/scoring/format';
import { nextTeeTime } from '@golf/core/trips/itinerary';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import Card from '@/components/common/Card';
import Muted from '@/components/common/Muted';
import { useNow } from '@/hooks/useNow';
import { useTripAtHand } from '@/hooks/useTrip';
import { shared } from '@/styles/shared';
import { spacing, useAppTheme } from '@/theme';
import { formatDayRange } from '@/utils/dates';
import { leaveText, tripDayName, tripProgress } from '@/utils/tripText';
import Fact from './Fact';
import Tag from './Tag';
import TripCover from './TripCover';

interface TripCardProps {
  trip: TripSummary;
}

export default function TripCard({ trip }: TripCardProps): ReactElement {
  const navigation = useNavigation();
  const { colors } = useAppTheme();
  const now = useNow();
  const dates = formatDayRange(trip.startDate, trip.endDate);
  const progress = tripProgress(trip, now);
  useTripAtHand(trip, progress !== null && trip.access !== 'outsider');
  const next = nextTeeTime(trip.myTeeTimes, now);
  const teeTime = next && `${tripDayName(next.day, trip.timeZone, now)} ${next.time} · ${next.courseName}`;
  const leaving = next?.status === 'draft' && leaveText(next, now);

  return (
    <Card
      accessibilityLabel={[trip.name, trip.locationName, dates, progress, teeTime, leaving].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Trip', { tripId: trip.id })}
    >
      <View style={styles.top}>
        <View style={shared.grow}>
          <Text variant="titleMedium" numberOfLines={3} style={shared.bold}>
            {trip.name}
          </Text>
          <Muted numberOfLines={2}>{trip.locationName}</Muted>
          <Muted>{dates}</Muted>
          <View style={[shared.wrap, styles.tags]}>
            {progress && <Tag>{progress}</Tag>}
            <Tag tone="grey">{counted(trip.memberCount, 'player')}</Tag>
          </View>
        </View>
        <TripCover trip={trip} />
      </View>
      {teeTime && (
        <View style={[styles.teeTime, { borderColor: colors.outlineVariant }]}>
          <Fact icon="golf" color={colors.primary}>
            {teeTime}
          </Fact>
          {leaving && <Fact icon="car">{leaving}</Fact>}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', gap: spacing.md },
  tags: { gap: 6, marginTop: spacing.sm },
  teeTime: { gap: 6, marginTop: spacing.xs, paddingTop: spacing.md, borderTopWidth: StyleSheet.hairlineWidth },
});
