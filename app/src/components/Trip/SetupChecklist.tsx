import type { Trip } from '@golf/core/schemas/trip';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import Card from '@/components/common/Card';
import ListRow from '@/components/common/ListRow';
import { shared } from '@/styles/shared';
import { spacing } from '@/theme';

interface SetupChecklistProps {
  trip: Trip;
}

/** What the organiser has yet to do. It goes once the trip has players and a round. */
export default function SetupChecklist({ trip }: SetupChecklistProps): ReactElement | null {
  const navigation = useNavigation();
  const tripId = trip.id;
  const needsPlayers = trip.members.length < 2;
  const needsRound = trip.teeSheets.length === 0;
  if (!needsPlayers && !needsRound) return null;

  return (
    <Card style={styles.card}>
      <Text role="heading" aria-level={2} variant="titleMedium" style={shared.bold}>
        Get the trip ready
      </Text>
      {needsPlayers && (
        <ListRow
          icon="account-multiple-plus-outline"
          title="Add players"
          detail="Invite friends, share a link or paste a roster"
          onPress={() => navigation.navigate('AddPlayers', { tripId })}
        />
      )}
      {needsRound && (
        <ListRow
          icon="golf"
          title="Set tee times"
          detail="Choose a course and games, and the groups are drawn"
          onPress={() => navigation.navigate('TeeTimes', { tripId })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.xs, paddingBottom: spacing.sm } });
