import type { CourseDetail } from '@golf/core/schemas/course';
import type { Point } from '@golf/core/schemas/place';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import ListRow from '@/components/common/ListRow';
import Loading from '@/components/common/Loading';
import MoreButton from '@/components/common/MoreButton';
import Muted from '@/components/common/Muted';
import Notice from '@/components/common/Notice';
import PillButton from '@/components/common/PillButton';
import SectionTitle from '@/components/common/SectionTitle';
import Sheet from '@/components/common/Sheet';
import { useCourseChoices } from '@/hooks/useCourseChoices';
import { usePosition } from '@/hooks/usePosition';
import { useMe } from '@/stores/session';
import { describeWhere } from '@/utils/courseText';
import CourseCredits from './CourseCredits';
import CourseSearchField from './CourseSearchField';
import FavouriteButton from './FavouriteButton';
import NewCourseDialog from './NewCourseDialog';

interface CourseSearchDialogProps {
  near?: Point | null;
  onChoose: (course: CourseDetail) => void;
  onDismiss: () => void;
}

export default function CourseSearchDialog({ near, onChoose, onDismiss }: CourseSearchDialogProps): ReactElement {
  const { units } = useMe();
  const [typed, setTyped] = useState('');
  const [adding, setAdding] = useState(false);
  const { position, ask, asking } = usePosition();
  const from = near ?? position?.point;
  const { groups, results, offline } = useCourseChoices(typed, from);

  return (
    <Sheet
      visible
      tall
      title="Choose a course"
      onDismiss={onDismiss}
      footer={<PillButton icon="plus" tone="tonal" label="Add a course" onPress={() => setAdding(true)} />}
    >
      <CourseSearchField label="Search courses" value={typed} onChangeText={setTyped} />
      {offline && (
        <Notice icon="cloud-off-outline">
          You are offline. Choose a course that this phone holds, or add one from its card.
        </Notice>
      )}
      {!offline && !typed && !from && position?.status === 'unasked' && (
        <PillButton
          icon="crosshairs-gps"
          tone="plain"
          label="Show courses near me"
          busy={asking}
          onPress={() => void ask()}
        />
      )}
      {groups.map(({ title, courses }) => (
        <View key={title}>
          {title ? <SectionTitle>{title}</SectionTitle> : null}
          {courses.map((course) => (
            <ListRow
              key={course.id}
              title={course.name}
              detail={describeWhere(course, from, units)}
              onPress={() => onChoose(course)}
            >
              <FavouriteButton course={course} />
            </ListRow>
          ))}
        </View>
      ))}
      {!offline && results.isPending && <Loading />}
      {!offline && results.error && (
        <Notice tone="error" action={{ label: 'Try again', onPress: () => void results.refetch() }}>
          The search did not load.
        </Notice>
      )}
      {typed && groups.length === 0 && (offline || results.isSuccess) ? (
        <Muted>No course matches. Add it from its printed card.</Muted>
      ) : null}
      {typed && !offline ? <MoreButton query={results} /> : null}
      <CourseCredits />
      {adding && <NewCourseDialog name={typed.trim()} onAdded={onChoose} onDismiss={() => setAdding(false)} />}
    </Sheet>
  );
}
