import { joinRequest, type JoinOffer } from '@golf/core/schemas/trip';
import { counted } from '@golf/core/scoring/format';
import { nameKey } from '@golf/core/trips/players';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import Card from '@/components/common/Card';
import ChoiceChip from '@/components/common/ChoiceChip';
import FormLayout from '@/components/common/FormLayout';
import Muted from '@/components/common/Muted';
import Notice from '@/components/common/Notice';
import SectionTitle from '@/components/common/SectionTitle';
import Fact from '@/components/Trip/Fact';
import { useForm } from '@/hooks/useForm';
import { joinByLink } from '@/services/api/tripJoining';
import { useMe } from '@/stores/session';
import { shared } from '@/styles/shared';
import { formatDayRange } from '@/utils/dates';

interface JoinFormProps {
  token: string;
  offer: JoinOffer;
  onJoined: () => void;
}

export default function JoinForm({ token, offer, onJoined }: JoinFormProps): ReactElement {
  const { displayName } = useMe();
  const { guests, joined } = offer;
  const namesake = joined ? undefined : guests.find(({ name }) => nameKey(name) === nameKey(displayName));
  const form = useForm({
    schema: joinRequest,
    initial: { guestId: namesake?.id },
    onSubmit: (request) => joinByLink(token, request).then(onJoined),
  });
  const guest = guests.find(({ id }) => id === form.values.guestId);

  return (
    <FormLayout
      title="Join a trip"
      form={{ submit: form.submit, submitting: form.submitting, error: form.error }}
      submitLabel={guest ? `Join as ${guest.name}` : joined ? 'Open trip' : 'Join trip'}
    >
      <Card>
        <Text variant="titleLarge" style={shared.bold}>
          {offer.name}
        </Text>
        <Fact icon="map-marker-outline">{offer.locationName}</Fact>
        <Fact icon="calendar-outline">{formatDayRange(offer.startDate, offer.endDate)}</Fact>
        <Fact icon="account-group-outline">
          {counted(offer.memberCount, 'player')}, organised by {offer.organiserName}
        </Fact>
      </Card>
      {joined && <Notice icon="check-circle-outline">You are on this trip already.</Notice>}
      {guests.length > 0 && (
        <>
          <SectionTitle>Is one of these you?</SectionTitle>
          <Muted>
            Choose your name to take that place, with its tee times and scores. Only the organiser can undo it.
          </Muted>
          <View role="radiogroup" aria-label="Your place on the trip" style={shared.wrap}>
            {guests.map(({ id, name }) => (
              <ChoiceChip
                key={id}
                exclusive
                label={name}
                chosen={id === guest?.id}
                onPress={() => form.set({ guestId: id })}
              />
            ))}
            <ChoiceChip
              exclusive
              label="None of these"
              chosen={!guest}
              onPress={() => form.set({ guestId: undefined })}
            />
          </View>
        </>
      )}
    </FormLayout>
  );
}
