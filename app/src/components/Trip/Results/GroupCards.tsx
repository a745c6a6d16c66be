import type { Trip } from '@golf/core/schemas/trip';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import PagedList from '@/components/common/PagedList';
import PillButton from '@/components/common/PillButton';
import RoundCard from '@/components/common/RoundCard';
import { useLiveScores } from '@/hooks/useLiveTrip';
import { useTripRounds } from '@/hooks/useTrip';
import { spacing } from '@/theme';

interface GroupCardsProps {
  trip: Trip;
}

/** The scorecard of every group that has gone out, and any round linked to the trip. */
export default function GroupCards({ trip }: GroupCardsProps): ReactElement {
  const navigation = useNavigation();
  const groups = trip.teeSheets.flatMap((sheet) => sheet.groups);
  useLiveScores(trip.id, 'rounds');
  return (
    <PagedList
      query={useTripRounds(trip.id)}
      header={
        <PillButton
          label="Link a round"
          icon="link-variant"
          tone="tonal"
          style={styles.link}
          onPress={() => navigation.navigate('LinkRound', { tripId: trip.id })}
        />
      }
      empty={{ icon: 'golf-tee', title: 'No cards yet', message: 'A group’s card appears here as soon as it starts.' }}
      renderItem={(round) => (
        <RoundCard round={round} note={groups.find(({ roundId }) => roundId === round.id)?.time} />
      )}
    />
  );
}

const styles = StyleSheet.create({ link: { alignSelf: 'flex-start', marginTop: spacing.xs } });
