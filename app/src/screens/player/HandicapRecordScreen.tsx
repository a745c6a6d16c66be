import { INDEX_WINDOW } from '@golf/core/handicap/handicapIndex';
import { formatHandicap } from '@golf/core/handicap/handicapText';
import type { ReactElement } from 'react';
import ListLayout from '@/components/common/ListLayout';
import Muted from '@/components/common/Muted';
import HandicapRecordCard from '@/components/Player/HandicapRecordCard';
import { useStatistics } from '@/hooks/useStatistics';

export default function HandicapRecordScreen(): ReactElement {
  const query = useStatistics();
  const index = query.data?.handicapIndex;
  return (
    <ListLayout
      title="Which rounds count"
      subtitle={typeof index === 'number' ? `Unofficial index ${formatHandicap(index)}` : undefined}
      query={{ ...query, data: query.data?.handicapRecords }}
      header={
        <Muted>
          Each locked, complete 18-hole round on a rated tee gives a differential: your score against the course&apos;s
          difficulty. The index is the average of the lowest of your last {INDEX_WINDOW}, less 2.0 at three rounds and
          1.0 at four or six.
        </Muted>
      }
      keyOf={(record) => record.roundId}
      renderItem={(record) => <HandicapRecordCard record={record} />}
      empty={{ icon: 'golf', title: 'No round counts yet', message: "A round's recap says why it was left out." }}
    />
  );
}
