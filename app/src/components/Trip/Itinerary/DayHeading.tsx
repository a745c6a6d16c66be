import type { Trip } from '@golf/core/schemas/trip';
import type { ItineraryDay } from '@golf/core/trips/itinerary';
import { daysBetween } from '@golf/core/trips/localTime';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import IconAction from '@/components/common/IconAction';
import Muted from '@/components/common/Muted';
import { useCramped } from '@/hooks/useCramped';
import { shared } from '@/styles/shared';
import { spacing, useAppTheme } from '@/theme';
import { formatDay } from '@/utils/dates';
import { isOrganiser, stopsOf } from '@/utils/tripPlan';
import Tag from '../Tag';

interface DayHeadingProps {
  trip: Trip;
  plan: ItineraryDay;
  isToday: boolean;
}

export default function DayHeading({ trip, plan, isToday }: DayHeadingProps): ReactElement {
  const navigation = useNavigation();
  const { colors } = useAppTheme();
  const cramped = useCramped();
  const { day, outside, items } = plan;
  const name = formatDay(day);
  const stops = stopsOf(items);
  const placed = stops.filter(([{ lat }]) => lat !== null);
  const [hasRoute, hasOrder] = [placed.length > 1, isOrganiser(trip) && stops.length > 1];
  const place = outside
    ? `${day < trip.startDate ? 'Before' : 'After'} the trip’s dates`
    : `Day ${daysBetween(trip.startDate, day) + 1}`;

  const action = (icon: string, label: string, screen: 'DayRoute' | 'DayOrder' | 'ItineraryItem'): ReactElement => (
    <IconAction
      icon={icon}
      label={`${label} ${name}`}
      color={colors.primary}
      onPress={() => navigation.navigate(screen, { tripId: trip.id, day })}
    />
  );

  return (
    <View style={styles.heading}>
      <View style={cramped && hasOrder ? styles.ownLine : shared.grow}>
        <View style={shared.wrap}>
          <Text role="heading" aria-level={2} variant="titleMedium" style={styles.name}>
            {name}
          </Text>
          {isToday && <Tag>Today</Tag>}
        </View>
        <Muted>{items.length === 0 ? `${place} · nothing planned yet` : place}</Muted>
      </View>
      {hasRoute && action('map-outline', 'Route for', 'DayRoute')}
      {hasOrder && action('swap-vertical', 'Reorder', 'DayOrder')}
      {isOrganiser(trip) && action('plus-circle', 'Add to', 'ItineraryItem')}
    </View>
  );
}

const styles = StyleSheet.create({
  ownLine: { width: '100%' },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginTop: spacing.sm,
    marginRight: -spacing.sm,
  },
  name: { fontSize: 19, lineHeight: 26, fontWeight: '700' },
});
