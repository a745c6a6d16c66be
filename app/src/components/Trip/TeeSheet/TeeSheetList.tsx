import type { Trip } from '@golf/core/schemas/trip';
import { counted, listed } from '@golf/core/scoring/format';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Card from '@/components/common/Card';
import PagedList from '@/components/common/PagedList';
import PillButton from '@/components/common/PillButton';
import { spacing, useAppTheme } from '@/theme';
import { groupsOf, isOrganiser, roundName, sittingOut } from '@/utils/tripPlan';
import Fact from '../Fact';
import GroupLines from './GroupLines';
import SheetSummary from './SheetSummary';

interface TeeSheetListProps {
  trip: Trip;
  refetch: () => unknown;
}

const NAMES_SHOWN = 4;

export default function TeeSheetList({ trip, refetch }: TeeSheetListProps): ReactElement {
  const navigation = useNavigation();
  const { colors } = useAppTheme();
  const tripId = trip.id;
  return (
    <PagedList
      query={{ data: trip.teeSheets, error: null, refetch }}
      firstRows={3}
      header={
        isOrganiser(trip) && (
          <PillButton
            label="Add a round"
            icon="plus"
            style={styles.add}
            onPress={() => navigation.navigate('TeeTimes', { tripId })}
          />
        )
      }
      empty={{
        icon: 'golf',
        title: 'No tee times yet',
        message: isOrganiser(trip)
          ? 'Add a round with its course and first tee time, and the groups are drawn for you.'
          : `Your groups appear here once ${trip.organiserName} has set the tee times.`,
      }}
      renderItem={(sheet) => {
        const resting = sittingOut(trip, groupsOf(sheet)).map(({ name }) => name);
        return (
          <Card onPress={() => navigation.navigate('Foursomes', { tripId, sheetId: sheet.id })}>
            <SheetSummary name={roundName(trip, sheet.id)} sheet={sheet} />
            <GroupLines trip={trip} groups={sheet.groups} />
            {resting.length > 0 && (
              <Fact icon="seat-outline" color={colors.tertiary}>
                Sitting out: {resting.length > NAMES_SHOWN ? counted(resting.length, 'player') : listed(resting)}
              </Fact>
            )}
          </Card>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({ add: { alignSelf: 'flex-start', marginTop: spacing.xs } });
