import { formatHandicap } from '@golf/core/handicap/handicapText';
import type { Roster, RosterRow } from '@golf/core/trips/roster';
import type { ReactElement } from 'react';
import Card from '@/components/common/Card';
import CheckRow from '@/components/common/CheckRow';
import Muted from '@/components/common/Muted';
import Notice from '@/components/common/Notice';
import SectionTitle from '@/components/common/SectionTitle';

interface RosterPreviewProps {
  roster: Roster;
  chosen: RosterRow[];
  onChoose: (row: RosterRow, chosen: boolean) => void;
}

function describe({ handicapIndex, duplicate }: RosterRow): string {
  const index = handicapIndex === null ? 'No index' : `Index ${formatHandicap(handicapIndex)}`;
  return duplicate ? `${index} · this name is there already` : index;
}

/** How each pasted line was read, before anything is added. */
export default function RosterPreview({ roster, chosen, onChoose }: RosterPreviewProps): ReactElement {
  const players = roster.rows.filter(({ problem }) => !problem);
  const faulty = roster.rows.filter(({ problem }) => problem);
  return (
    <>
      {faulty.map(({ line, text, problem }) => (
        <Notice key={line} tone="warning">{`${text}\n${problem}`}</Notice>
      ))}
      {players.length > 0 && (
        <>
          <SectionTitle>Preview</SectionTitle>
          <Card>
            {players.map((row) => (
              <CheckRow
                key={row.line}
                label={row.name}
                detail={describe(row)}
                checked={chosen.includes(row)}
                onChange={(checked) => onChoose(row, checked)}
              />
            ))}
          </Card>
        </>
      )}
      {roster.skipped.length > 0 && <Muted>Left out as headings: {roster.skipped.join(' · ')}</Muted>}
    </>
  );
}
