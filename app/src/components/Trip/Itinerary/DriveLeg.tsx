import type { ItineraryItem } from '@golf/core/schemas/tripItinerary';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Notice from '@/components/common/Notice';
import { spacing } from '@/theme';
import { driveText, formatMinutes } from '@/utils/tripText';
import Fact from '../Fact';

interface DriveLegProps {
  to: Pick<ItineraryItem, 'driveMinutes' | 'driveEstimated' | 'lateMinutes'>;
  /** Where it starts, if that is not the item just above. */
  from?: string;
}

/** The drive that leads to an item, as a warning where it does not fit. */
export default function DriveLeg({ to, from }: DriveLegProps): ReactElement | null {
  if (!to.driveMinutes) return null;
  const drive = driveText(to.driveMinutes, to.driveEstimated) + (from ? ` from ${from}` : '');
  return to.lateMinutes > 0 ? (
    <Notice tone="warning" icon="car-clock">
      {drive}. You would be {formatMinutes(to.lateMinutes)} late.
    </Notice>
  ) : (
    <View style={styles.leg}>
      <Fact icon="car">{drive}</Fact>
    </View>
  );
}

const styles = StyleSheet.create({ leg: { paddingLeft: 28, marginVertical: -spacing.xs / 2 } });
