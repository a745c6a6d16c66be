import type { ReactElement } from 'react';
import FormLayout from '@/components/common/FormLayout';
import Loading from '@/components/common/Loading';
import ScreenLayout from '@/components/common/ScreenLayout';
import CourseSelector from '@/components/Course/CourseSelector';
import RoundFields from '@/components/RoundSetup/RoundFields';
import { useCourse } from '@/hooks/useCourse';
import { rememberSetup, useLastTime } from '@/hooks/useLastTime';
import { useRoundForm } from '@/hooks/useRoundForm';
import type { ScreenProps } from '@/navigation/types';
import { startRound } from '@/services/rounds/roundActions';
import { useMe } from '@/stores/session';
import { atCourse, blankDraft, draftToRepeat, type RoundDraft } from '@/utils/roundDraft';

const TITLE = 'New round';

interface NewRoundFormProps {
  initial: () => RoundDraft;
  onStarted: (roundId: string) => void;
}

function NewRoundForm({ initial, onStarted }: NewRoundFormProps): ReactElement {
  const form = useRoundForm(initial, ({ course, setup, arrangement }) => {
    const roundId = startRound({ id: course.id, name: course.name }, setup);
    rememberSetup({ ...arrangement, courseId: course.id, courseName: course.name });
    onStarted(roundId);
  });
  return (
    <FormLayout title={TITLE} form={form} submitLabel="Start round">
      <CourseSelector
        value={form.course}
        error={form.errors.course}
        onChange={(course) => form.set(atCourse(form.values, course))}
      />
      <RoundFields form={form} />
    </FormLayout>
  );
}

export default function NewRoundScreen({ route, navigation }: ScreenProps<'NewRound'>): ReactElement {
  const me = useMe();
  const lastTime = useLastTime();
  const course = useCourse(route.params?.courseId);

  // Only a first attempt is waited for, so that a later refetch cannot take the form away.
  const awaitsLastTime = !lastTime.data?.round && lastTime.isFetching && !lastTime.isFetchedAfterMount;
  if (awaitsLastTime || (course.isLoading && !course.isFetchedAfterMount && course.failureCount === 0)) {
    return (
      <ScreenLayout title={TITLE}>
        <Loading />
      </ScreenLayout>
    );
  }

  function initial(): RoundDraft {
    const last = lastTime.data?.round;
    const draft = last ? draftToRepeat(last) : blankDraft({ userId: me.id, name: me.displayName });
    return course.data ? { ...draft, ...atCourse(draft, course.data) } : draft;
  }

  return <NewRoundForm initial={initial} onStarted={(roundId) => navigation.replace('Scorecard', { roundId })} />;
}
