import { MAX_MEMBERS } from '@golf/core/trips/limits';
import { useState, type ReactElement } from 'react';
import Card from '@/components/common/Card';
import DetailLayout from '@/components/common/DetailLayout';
import ListRow from '@/components/common/ListRow';
import Notice from '@/components/common/Notice';
import SectionTitle from '@/components/common/SectionTitle';
import FriendInvitations from '@/components/Trip/Group/FriendInvitations';
import GuestForm from '@/components/Trip/Group/GuestForm';
import JoinLinkDialog from '@/components/Trip/Group/JoinLinkDialog';
import TripGate from '@/components/Trip/TripGate';
import type { ScreenProps } from '@/navigation/types';

export default function AddPlayersScreen({ route, navigation }: ScreenProps<'AddPlayers'>): ReactElement {
  const { tripId } = route.params;
  const [sharing, setSharing] = useState(false);
  return (
    <TripGate tripId={tripId} title="Add players" access="organiser">
      {(trip) => (
        <DetailLayout title="Add players" subtitle={`${trip.members.length} of ${MAX_MEMBERS} places taken`}>
          {trip.members.length >= MAX_MEMBERS && (
            <Notice tone="warning">The trip is full. Remove someone to make room.</Notice>
          )}
          <Card>
            <ListRow
              icon="qrcode"
              title="Share a join link"
              detail="A link or QR code for your group chat"
              onPress={() => setSharing(true)}
            />
            <ListRow
              icon="clipboard-text-outline"
              title="Paste a roster"
              detail="Names from a spreadsheet or a message"
              onPress={() => navigation.navigate('TripRoster', { tripId })}
            />
          </Card>
          <SectionTitle>Add a guest</SectionTitle>
          <GuestForm tripId={tripId} />
          <SectionTitle>Invite friends</SectionTitle>
          <FriendInvitations trip={trip} />
          {sharing && <JoinLinkDialog trip={trip} onDismiss={() => setSharing(false)} />}
        </DetailLayout>
      )}
    </TripGate>
  );
}
