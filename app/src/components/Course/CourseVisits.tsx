import type { RoundSummary } from '@golf/core/schemas/round';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import MoreButton from '@/components/common/MoreButton';
import Muted from '@/components/common/Muted';
import QueryView from '@/components/common/QueryView';
import RoundCard from '@/components/common/RoundCard';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { shared } from '@/styles/shared';

interface CourseVisitsProps {
  courseId: string;
}

/** The user's rounds at a course, newest first. */
export default function CourseVisits({ courseId }: CourseVisitsProps): ReactElement {
  const visits = usePagedQuery<RoundSummary>(['rounds', 'atCourse', courseId], '/rounds', {
    params: { courseId },
    offline: true,
  });
  return (
    <QueryView query={visits}>
      {(rounds) => (
        <View style={shared.stack}>
          {rounds.length === 0 && <Muted>You have not played here yet.</Muted>}
          {rounds.map((round) => (
            <RoundCard key={round.id} round={round} />
          ))}
          <MoreButton query={visits} label="Earlier rounds" />
        </View>
      )}
    </QueryView>
  );
}
