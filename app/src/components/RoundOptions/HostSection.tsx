import { HOST_AWAY_MINUTES } from '@golf/core/limits';
import type { Round, RoundPlayer, RoundPresence } from '@golf/core/schemas/round';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import Card from '@/components/common/Card';
import ConfirmDialog from '@/components/common/ConfirmDialog';
import ListRow from '@/components/common/ListRow';
import Muted from '@/components/common/Muted';
import SectionTitle from '@/components/common/SectionTitle';
import { api } from '@/services/api/client';
import { moveHost } from '@/services/rounds/roundActions';
import { useMe } from '@/stores/session';

interface HostSectionProps {
  round: Round;
}

const RECHECK_MS = 30_000;

export default function HostSection({ round }: HostSectionProps): ReactElement {
  const me = useMe();
  const hosting = round.hostId === me.id;
  const [heir, setHeir] = useState<RoundPlayer | null>(null);
  const presence = useQuery({
    queryKey: ['hostAway', round.id, round.hostId],
    queryFn: async () => (await api.get<RoundPresence>(`/rounds/${round.id}/presence`)).data.canTakeHost,
    enabled: !hosting && !round.tripId,
    staleTime: 0,
    refetchInterval: RECHECK_MS,
  });
  const mayTake = round.tripId !== null || presence.data === true;
  const heirs = round.players.filter(
    ({ userId }) => userId && userId !== round.hostId && (hosting || (mayTake && userId === me.id)),
  );
  const hostName = round.players.find(({ userId }) => userId === round.hostId)?.name ?? 'Someone who is not playing';
  const offerTo = ({ userId, name }: RoundPlayer): string =>
    userId === me.id ? 'Take over as host' : `Make ${name} the host`;

  return (
    <>
      <SectionTitle>Host</SectionTitle>
      <Muted>
        {hosting ? 'You are' : `${hostName} is`} the host, who edits and locks the round.
        {!hosting && !mayTake && ` You can take over once they have been away for ${HOST_AWAY_MINUTES} minutes.`}
      </Muted>
      {heirs.length > 0 && (
        <Card>
          {heirs.map((player) => (
            <ListRow
              key={player.id}
              icon="account-switch-outline"
              title={offerTo(player)}
              onPress={() => setHeir(player)}
            />
          ))}
        </Card>
      )}
      {heir && (
        <ConfirmDialog
          visible
          title={`${offerTo(heir)}?`}
          message="Everyone will see the change. An earlier host can still enter any score, but only the new one can edit or lock the round."
          confirmLabel="Change host"
          onConfirm={() => heir.userId && moveHost(round, heir.userId)}
          onDismiss={() => setHeir(null)}
        />
      )}
    </>
  );
}
