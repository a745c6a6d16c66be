import type { TripSummary } from '@golf/core/schemas/trip';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import CoverPhoto from '@/components/Media/CoverPhoto';
import { useCramped } from '@/hooks/useCramped';
import { radius, useAppTheme } from '@/theme';

interface TripCoverProps {
  trip: Pick<TripSummary, 'startDate' | 'coverUrl'>;
}

const month = new Intl.DateTimeFormat(undefined, { month: 'short', timeZone: 'UTC' });

/** A calendar leaf of the first day, which the trip's photo covers once it has one and it has loaded. */
export default function TripCover({ trip }: TripCoverProps): ReactElement | null {
  const { colors } = useAppTheme();
  // Large text needs the card's whole width.
  if (useCramped()) return null;
  const start = new Date(trip.startDate);
  return (
    <View aria-hidden style={[styles.leaf, { backgroundColor: colors.primaryContainer }]}>
      <Text allowFontScaling={false} style={[styles.month, { backgroundColor: colors.chip, color: colors.onChip }]}>
        {month.format(start)}
      </Text>
      <Text allowFontScaling={false} style={[styles.day, { color: colors.onPrimaryContainer }]}>
        {start.getUTCDate()}
      </Text>
      <View style={StyleSheet.absoluteFill}>
        <CoverPhoto url={trip.coverUrl} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  leaf: { width: 80, height: 80, borderRadius: radius.chip, overflow: 'hidden' },
  month: { fontSize: 13, lineHeight: 26, fontWeight: '700', textAlign: 'center', textTransform: 'uppercase' },
  day: { fontSize: 32, lineHeight: 54, fontWeight: '700', textAlign: 'center' },
});
