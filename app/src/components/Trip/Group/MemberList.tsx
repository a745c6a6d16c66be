import type { Trip, TripMember } from '@golf/core/schemas/trip';
import { counted } from '@golf/core/scoring/format';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Card from '@/components/common/Card';
import Muted from '@/components/common/Muted';
import PillButton from '@/components/common/PillButton';
import ScrollBody from '@/components/common/ScrollBody';
import SectionTitle from '@/components/common/SectionTitle';
import { shared } from '@/styles/shared';
import { spacing } from '@/theme';
import { isOrganiser, playersOf } from '@/utils/tripPlan';
import MemberDialog from './MemberDialog';
import MemberRow from './MemberRow';

interface MemberListProps {
  trip: Trip;
  refetch: () => unknown;
}

function sectionsOf(trip: Trip): { title: string; members: TripMember[] }[] {
  const players = playersOf(trip).sort((a, b) => a.name.localeCompare(b.name));
  const onTeam = (wanted: number | null): TripMember[] => players.filter(({ team }) => team === wanted);
  const joined = trip.cupTeamNames
    ? [
        ...trip.cupTeamNames.map((name, team) => ({
          title: `${name} · ${counted(onTeam(team).length, 'player')}`,
          members: onTeam(team),
        })),
        { title: 'Not on a team', members: onTeam(null) },
      ]
    : [{ title: counted(players.length, 'player'), members: players }];
  const invited = { title: 'Yet to answer', members: trip.members.filter(({ status }) => status === 'invited') };
  return [...joined, invited].filter(({ members }) => members.length > 0);
}

export default function MemberList({ trip, refetch }: MemberListProps): ReactElement {
  const navigation = useNavigation();
  const [editingId, setEditingId] = useState<string | null>(null);
  const editing = trip.members.find(({ id }) => id === editingId);
  const tripId = trip.id;

  // A removal may finish after its dialog has gone, and must not close the next player's.
  const close = (): void => setEditingId((current) => (current === editingId ? null : current));

  function pressOf({ id, userId }: TripMember): (() => void) | undefined {
    if (isOrganiser(trip)) return () => setEditingId(id);
    return userId && id !== trip.myMemberId ? () => navigation.navigate('Player', { userId }) : undefined;
  }

  return (
    <ScrollBody onRefresh={refetch}>
      {isOrganiser(trip) && (
        <View style={[shared.wrap, styles.actions]}>
          <PillButton
            label="Add players"
            icon="plus"
            style={styles.action}
            onPress={() => navigation.navigate('AddPlayers', { tripId })}
          />
          <PillButton
            label="Cup teams"
            icon="trophy-outline"
            tone="tonal"
            style={styles.action}
            onPress={() => navigation.navigate('CupTeams', { tripId })}
          />
        </View>
      )}
      {sectionsOf(trip).flatMap(({ title, members }, at) => [
        <SectionTitle key={`title ${at}`}>{title}</SectionTitle>,
        <Card key={`members ${at}`} style={styles.members}>
          {members.map((member) => (
            <MemberRow key={member.id} member={member} isMe={member.id === trip.myMemberId} onPress={pressOf(member)} />
          ))}
        </Card>,
      ])}
      <Muted>
        The figure is each player’s trip index. It is fixed when they join, and only the organiser changes it.
      </Muted>
      {editing && <MemberDialog trip={trip} member={editing} onDismiss={close} />}
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: spacing.xs },
  action: { flexGrow: 1, paddingHorizontal: spacing.md },
  members: { gap: 0, paddingVertical: spacing.sm },
});
