import type { TripSummary } from '@golf/core/schemas/trip';
import { counted } from '@golf/core/scoring/format';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import Card from '@/components/common/Card';
import ConfirmDialog from '@/components/common/ConfirmDialog';
import Muted from '@/components/common/Muted';
import PillButton from '@/components/common/PillButton';
import { useAction } from '@/hooks/useAction';
import { acceptInvitation, leaveTrip } from '@/services/api/trips';
import { shared } from '@/styles/shared';
import { spacing, useAppTheme } from '@/theme';
import { formatDayRange } from '@/utils/dates';
import Fact from './Fact';
import TripCover from './TripCover';

interface InvitationCardProps {
  trip: TripSummary;
  onDeclined?: () => void;
}

export default function InvitationCard({ trip, onDeclined }: InvitationCardProps): ReactElement {
  const navigation = useNavigation();
  const { colors } = useAppTheme();
  const [declining, setDeclining] = useState(false);
  const accept = useAction(async () => {
    await acceptInvitation(trip.id);
    navigation.navigate('Trip', { tripId: trip.id });
  });

  return (
    <Card style={[styles.card, { borderColor: colors.secondary }]}>
      <Fact icon="email-outline" color={colors.primary}>
        {trip.organiserName} invited you
      </Fact>
      <View style={styles.trip}>
        <View style={shared.grow}>
          <Text variant="titleMedium" style={shared.bold}>
            {trip.name}
          </Text>
          <Muted>{trip.locationName}</Muted>
          <Muted>
            {formatDayRange(trip.startDate, trip.endDate)} · {counted(trip.memberCount, 'player')}
          </Muted>
        </View>
        <TripCover trip={trip} />
      </View>
      <View style={shared.wrap}>
        <PillButton
          label="Decline"
          accessibilityLabel={`Decline ${trip.name}`}
          tone="tonal"
          style={styles.answer}
          onPress={() => setDeclining(true)}
        />
        <PillButton
          label="Accept"
          accessibilityLabel={`Accept ${trip.name}`}
          busy={accept.isPending}
          style={styles.answer}
          onPress={() => accept.mutate()}
        />
      </View>
      <ConfirmDialog
        visible={declining}
        title="Decline this invitation?"
        message={`${trip.organiserName} can invite you again.`}
        confirmLabel="Decline invitation"
        danger
        onConfirm={() => leaveTrip(trip.id).then(onDeclined)}
        onDismiss={() => setDeclining(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, borderWidth: 1.5 },
  answer: { flexGrow: 1, minWidth: '45%' },
  trip: { flexDirection: 'row', gap: spacing.md },
});
