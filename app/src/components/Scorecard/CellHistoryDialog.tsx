import { isSameCell, type CellPlace } from '@golf/core/rounds/nextCell';
import type { Page } from '@golf/core/schemas/common';
import type { Round } from '@golf/core/schemas/round';
import type { CellHistoryEntry } from '@golf/core/schemas/score';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import ListRow from '@/components/common/ListRow';
import Muted from '@/components/common/Muted';
import QueryView from '@/components/common/QueryView';
import Sheet from '@/components/common/Sheet';
import { useQueued } from '@/hooks/useRound';
import { api } from '@/services/api/client';
import { describeValue, nameIn, type CellValue } from '@/services/rounds/cardWrites';
import { cellAt } from '@/stores/pad';
import { formatInstant } from '@/utils/dates';

interface CellHistoryDialogProps {
  round: Round;
  place: CellPlace;
  onDismiss: () => void;
}

const line = (author: string, value: CellValue): string => `${author}: ${describeValue(value)}`;

/** Every write to one cell, newest first, with this phone's unsent ones on top. */
export default function CellHistoryDialog({ round, place, onDismiss }: CellHistoryDialogProps): ReactElement {
  const unsent = useQueued('score').filter(({ write }) => write.roundId === round.id && isSameCell(write.cell, place));
  const history = useQuery({
    queryKey: ['round', round.id, 'history', place, cellAt(round, place)?.updatedAt, unsent.length],
    queryFn: async () =>
      (await api.get<Page<CellHistoryEntry>>(`/rounds/${round.id}/history`, { params: place })).data.items,
    gcTime: 0,
  });
  return (
    <Sheet visible title={`${nameIn(round, place.roundPlayerId)}, hole ${place.hole}`} onDismiss={onDismiss}>
      {unsent.reverse().map(({ id, write, refusal }) => (
        <ListRow
          key={id}
          title={line('You', write.cell)}
          detail={refusal ? `Did not count. ${refusal.message}` : 'Waiting to be sent'}
        />
      ))}
      <QueryView query={history}>
        {(entries) => (
          <>
            {entries.length + unsent.length === 0 && <Muted>Nobody has written this cell yet.</Muted>}
            {entries.map((entry) => (
              <ListRow
                key={entry.id}
                title={line(entry.authorName, entry)}
                detail={
                  formatInstant(entry.updatedAt) +
                  (entry.outcome === 'superseded' ? ' · arrived after a later change' : '')
                }
              />
            ))}
          </>
        )}
      </QueryView>
    </Sheet>
  );
}
