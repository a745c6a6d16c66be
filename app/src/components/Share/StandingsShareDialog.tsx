import type { ReactElement } from 'react';
import { brand } from '@/theme';
import PosterDialog from './PosterDialog';
import PosterRow, { type Standing } from './PosterRow';
import PosterText from './PosterText';
import { headlineOf } from './posterWords';

export interface StandingsShareDialogProps {
  tripId: string;
  title: string;
  subtitle: string;
  /** What the rows are ranked by, such as "Net". */
  metricLabel: string;
  rows: Standing[];
  /** No more rounds are to be played, so the leader has won. */
  final?: boolean;
  onDismiss: () => void;
}

export default function StandingsShareDialog({
  tripId,
  metricLabel,
  rows,
  final = false,
  ...poster
}: StandingsShareDialogProps): ReactElement {
  return (
    <PosterDialog
      {...poster}
      heading="Share the standings"
      fileName={`${poster.title} standings`}
      album={{ tripId }}
      headline={headlineOf(rows, final)}
    >
      <PosterText size={11} bold color={brand.deepGreen}>
        {`${final ? 'Final standings' : 'Standings'} · ${metricLabel}`}
      </PosterText>
      {rows.map((row, at) => (
        <PosterRow key={at} {...row} />
      ))}
    </PosterDialog>
  );
}
