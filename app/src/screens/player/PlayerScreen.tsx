import { formatHandicap } from '@golf/core/handicap/handicapText';
import type { UserPage } from '@golf/core/schemas/statistics';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import Card from '@/components/common/Card';
import ConfirmDialog from '@/components/common/ConfirmDialog';
import Muted from '@/components/common/Muted';
import QueryView from '@/components/common/QueryView';
import ScreenLayout from '@/components/common/ScreenLayout';
import { describePerson } from '@/components/Player/describePerson';
import RequestButtons from '@/components/Player/RequestButtons';
import ScoringFigures from '@/components/Player/ScoringFigures';
import SharedLists from '@/components/Player/SharedLists';
import { goBack } from '@/navigation/navigationRef';
import type { ScreenProps } from '@/navigation/types';
import { api } from '@/services/api/client';
import { changeFriendship } from '@/services/api/friends';

const PARTINGS = {
  end: {
    verb: 'Unfriend',
    message: 'You stop seeing what each of you shares with friends. Rounds that you played together stay.',
  },
  block: {
    verb: 'Block',
    message:
      'Neither of you will find the other or see what they share. Rounds and trips that you are both in stay. You can unblock from Friends.',
  },
};

function PlayerHeader({ player }: { player: UserPage }): ReactElement {
  const index = { label: 'Index', value: player.handicapIndex === null ? null : formatHandicap(player.handicapIndex) };
  return (
    <>
      <RequestButtons person={player} />
      {player.rounds > 0 && (
        <Card>
          <ScoringFigures figures={player} extra={[index]} />
          <Muted>From the rounds shared with you. The index is unofficial.</Muted>
        </Card>
      )}
    </>
  );
}

export default function PlayerScreen({
  route: {
    params: { userId },
  },
}: ScreenProps<'Player'>): ReactElement {
  const [parting, setParting] = useState<keyof typeof PARTINGS | null>(null);
  const query = useQuery({
    queryKey: ['statistics', 'player', userId],
    queryFn: async ({ signal }) => (await api.get<UserPage>(`/users/${encodeURIComponent(userId)}`, { signal })).data,
  });
  const player = query.data;
  return (
    <ScreenLayout
      title={player?.displayName ?? 'Player'}
      subtitle={player && describePerson(player)}
      actions={[
        player?.relation === 'friends' && {
          icon: 'account-minus-outline',
          label: 'Unfriend',
          onPress: () => setParting('end'),
        },
        player && player.relation !== 'self' && { icon: 'cancel', label: 'Block', onPress: () => setParting('block') },
      ]}
    >
      <QueryView query={query}>
        {(found) => <SharedLists userId={userId} header={<PlayerHeader player={found} />} />}
      </QueryView>
      {player && parting && (
        <ConfirmDialog
          visible
          danger
          title={`${PARTINGS[parting].verb} ${player.displayName}?`}
          message={PARTINGS[parting].message}
          confirmLabel={PARTINGS[parting].verb}
          onDismiss={() => setParting(null)}
          onConfirm={async () => {
            await changeFriendship(parting, player);
            if (parting === 'block') goBack();
          }}
        />
      )}
    </ScreenLayout>
  );
}
