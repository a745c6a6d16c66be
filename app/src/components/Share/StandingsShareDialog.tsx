import type { Trip } from '@golf/core/schemas/trip';
import type { BoardRow } from '@golf/core/schemas/tripResults';
import { counted } from '@golf/core/scoring/format';
import { tripClock } from '@golf/core/trips/localTime';
import type { ReactElement } from 'react';
import { useNow } from '@/hooks/useNow';
import { brand } from '@/theme';
import { formatTotal } from '@/utils/boardText';
import PosterDialog from './PosterDialog';
import PosterRow from './PosterRow';
import PosterText from './PosterText';
import { headlineOf } from './posterWords';

interface StandingsShareDialogProps {
  trip: Trip;
  /** "Overall", or a day. */
  period: string;
  /** What the rows are ranked by, such as "Net". */
  metricLabel: string;
  rows: BoardRow[];
  /** These are the overall standings, and every round is locked. */
  settled: boolean;
  onDismiss: () => void;
}

export default function StandingsShareDialog(props: StandingsShareDialogProps): ReactElement {
  const { trip, period, metricLabel, rows, settled, onDismiss } = props;
  const { day } = tripClock(useNow(), trip.timeZone);
  // Many organisers add each round the evening before, so nobody has won until the last day.
  const final = settled && day >= trip.endDate;
  return (
    <PosterDialog
      heading="Share the standings"
      fileName={`${trip.name} standings`}
      album={{ tripId: trip.id }}
      title={trip.name}
      subtitle={`${trip.locationName} · ${period}`}
      headline={headlineOf(rows, final)}
      onDismiss={onDismiss}
    >
      <PosterText size={11} bold color={brand.deepGreen}>
        {`${final ? 'Final standings' : 'Standings'} · ${metricLabel}`}
      </PosterText>
      {rows.map((row) => (
        <PosterRow
          key={row.id}
          name={row.name}
          rank={row.rank}
          toPar={row.toPar}
          {...(row.total !== null && { total: formatTotal(row), detail: counted(row.holesPlayed, 'hole') })}
        />
      ))}
    </PosterDialog>
  );
}
