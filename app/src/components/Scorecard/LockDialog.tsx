import type { GameStanding } from '@golf/core/games/types';
import type { Round, RoundPresence } from '@golf/core/schemas/round';
import { listed } from '@golf/core/scoring/format';
import { cardGaps } from '@golf/core/scoring/gaps';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import ConfirmDialog from '@/components/common/ConfirmDialog';
import ListRow from '@/components/common/ListRow';
import Notice from '@/components/common/Notice';
import { useOnline } from '@/hooks/useOnline';
import { api } from '@/services/api/client';
import { askForLock } from '@/services/rounds/cardWrites';
import { engine } from '@/services/sync/connection';

interface LockDialogProps {
  round: Round;
  standings: GameStanding[];
  /** The server's card differed from the one that the host confirmed last time. */
  askingAgain: boolean;
  onDismiss: () => void;
}

/** "holes 3 and 10–18" */
function describeHoles(holes: number[]): string {
  const runs = holes
    .filter((hole) => !holes.includes(hole - 1))
    .sort((a, b) => a - b)
    .map((first) => {
      let last = first;
      while (holes.includes(last + 1)) last++;
      return last > first ? `${first}–${last}` : first;
    });
  return `${holes.length > 1 ? 'holes' : 'hole'} ${listed(runs)}`;
}

export default function LockDialog({ round, standings, askingAgain, onDismiss }: LockDialogProps): ReactElement {
  const online = useOnline();
  const { data: presence } = useQuery({
    queryKey: ['round', round.id, 'presence'],
    queryFn: async () => (await api.get<RoundPresence>(`/rounds/${round.id}/presence`)).data,
    staleTime: 0,
    refetchInterval: 3000,
  });
  const away = round.players.filter(({ userId }) => userId && presence?.disconnectedUserIds.includes(userId));
  const gaps = cardGaps(round).map(({ player, holes }) => ({ name: player.name, missing: describeHoles(holes) }));
  const waiting = standings.filter(({ waitingFor }) => waitingFor);

  return (
    <ConfirmDialog
      visible
      title="Lock the round?"
      message="Scores and games cannot change afterwards."
      confirmLabel={gaps.length > 0 ? 'Lock as incomplete' : 'Lock round'}
      cancelLabel="Keep scoring"
      onConfirm={() => askForLock(engine(), round)}
      onDismiss={onDismiss}
    >
      {askingAgain && <Notice tone="error">The card changed after you confirmed it. Check it, then lock again.</Notice>}
      {!online && (
        <Notice tone="warning">
          You are offline. The round locks when you have signal, unless another phone has changed the card.
        </Notice>
      )}
      {online && away.length > 0 && (
        <Notice tone="warning">
          {`${listed(away.map(({ name }) => name))} ${away.length > 1 ? 'are' : 'is'} not connected. Scores still on their phone will not count.`}
        </Notice>
      )}
      {gaps.length > 0 && (
        <Notice>The card has gaps. An incomplete round does not count towards anyone's handicap.</Notice>
      )}
      {[...new Set(gaps.map(({ missing }) => missing))].map((missing) => (
        <ListRow
          key={missing}
          title={`No score on ${missing}`}
          detail={listed(gaps.filter((gap) => gap.missing === missing).map(({ name }) => name))}
        />
      ))}
      {waiting.map(({ sideGameId, title, waitingFor }) => (
        <ListRow key={sideGameId} title={title} detail={`${waitingFor}. Only what is decided pays.`} />
      ))}
    </ConfirmDialog>
  );
}
