import type { Trip } from '@golf/core/schemas/trip';
import { counted } from '@golf/core/scoring/format';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import Card from '@/components/common/Card';
import ListRow from '@/components/common/ListRow';
import { shared } from '@/styles/shared';
import { spacing } from '@/theme';
import { groupsOf, sittingOut, unstartedSheets } from '@/utils/tripPlan';

interface SetupChecklistProps {
  trip: Trip;
}

/** What the organiser has yet to do. It goes once the trip has players and a round, and everyone has a group. */
export default function SetupChecklist({ trip }: SetupChecklistProps): ReactElement | null {
  const navigation = useNavigation();
  const ungrouped = sittingOut(trip, trip.teeSheets.flatMap(groupsOf));
  const steps = [
    {
      due: trip.members.length < 2,
      screen: 'AddPlayers',
      icon: 'account-multiple-plus-outline',
      title: 'Add players',
      detail: 'Invite friends, share a link or paste a roster',
    },
    {
      due: trip.teeSheets.length === 0,
      screen: 'TeeTimes',
      icon: 'golf',
      title: 'Set tee times',
      detail: 'Choose a course and games, and the groups are drawn',
    },
    {
      due: ungrouped.length > 0 && unstartedSheets(trip).length > 0,
      screen: 'Foursomes',
      icon: 'shuffle-variant',
      title: 'Redraw the groups',
      detail: `${counted(ungrouped.length, 'player')} with no tee time yet`,
    },
  ] as const;
  const due = steps.filter((step) => step.due);
  if (due.length === 0) return null;

  return (
    <Card style={styles.card}>
      <Text role="heading" aria-level={2} variant="titleMedium" style={shared.bold}>
        Get the trip ready
      </Text>
      {due.map(({ screen, icon, title, detail }) => (
        <ListRow
          key={screen}
          icon={icon}
          title={title}
          detail={detail}
          onPress={() => navigation.navigate(screen, { tripId: trip.id })}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.xs, paddingBottom: spacing.sm } });
