import { counted } from '@golf/core/scoring/format';
import type { CourseDetail, PlayedCourse } from '@golf/core/schemas/course';
import { useState, type ReactElement } from 'react';
import ListLayout from '@/components/common/ListLayout';
import Notice from '@/components/common/Notice';
import SegmentedHeader from '@/components/common/SegmentedHeader';
import CourseCard from '@/components/Course/CourseCard';
import CourseCredits from '@/components/Course/CourseCredits';
import CourseSearchField from '@/components/Course/CourseSearchField';
import LocationHint from '@/components/Course/LocationHint';
import NewCourseDialog from '@/components/Course/NewCourseDialog';
import { useCourseSearch, useFavouriteCourses, usePlayedCourses } from '@/hooks/useCourseLists';
import { useOnline } from '@/hooks/useOnline';
import { usePosition } from '@/hooks/usePosition';
import type { ScreenProps } from '@/navigation/types';
import { formatDay } from '@/utils/dates';

const SEGMENTS = [
  { value: 'search', label: 'Search', icon: 'magnify' },
  { value: 'favourites', label: 'Favourites', icon: 'heart-outline' },
  { value: 'played', label: 'Played', icon: 'golf' },
] as const;
type Segment = (typeof SEGMENTS)[number]['value'];

function visitsOf(course: CourseDetail | PlayedCourse): string | undefined {
  return 'lastPlayed' in course
    ? `${counted(course.roundCount, 'round')}, last on ${formatDay(course.lastPlayed)}`
    : undefined;
}

export default function CoursesScreen({ navigation }: ScreenProps<'Courses'>): ReactElement {
  const [segment, setSegment] = useState<Segment>('search');
  const [typed, setTyped] = useState('');
  const [adding, setAdding] = useState(false);
  const online = useOnline();
  const location = usePosition();
  const from = location.position?.point;
  const queries = {
    search: useCourseSearch(typed, from),
    favourites: useFavouriteCourses(),
    played: usePlayedCourses(),
  };
  const add = { icon: 'plus', label: 'Add a course', onPress: () => setAdding(true) };
  const empty = {
    search: {
      icon: 'map-search-outline',
      title: 'No course matches',
      message: 'Add it from its printed card.',
      action: add,
    },
    favourites: {
      icon: 'heart-outline',
      title: 'No favourites yet',
      message: 'Tap a heart to keep a course on your phone, with its tees.',
    },
    played: {
      icon: 'golf',
      title: 'No courses played yet',
      message: 'Each course that you play appears here and on your map.',
    },
  };
  const searching = segment === 'search';
  // With no signal, what is left on the screen would be the answer to an earlier search.
  const unreachable = searching && !online && queries.search.isPlaceholderData;

  function showAdded({ id }: CourseDetail): void {
    setAdding(false);
    navigation.navigate('Course', { courseId: id });
  }

  return (
    <>
      <ListLayout<CourseDetail>
        title="Courses"
        actions={[
          { icon: 'map-outline', label: 'Map of played courses', onPress: () => navigation.navigate('Map') },
          add,
        ]}
        pinned={
          <>
            <SegmentedHeader<Segment> segments={SEGMENTS} value={segment} onChange={setSegment} />
            {searching && <CourseSearchField label="Search by name or town" value={typed} onChangeText={setTyped} />}
          </>
        }
        header={
          searching &&
          (online ? (
            <LocationHint {...location} />
          ) : (
            <Notice icon="cloud-off-outline">
              Search needs signal. Your favourite and played courses are on this phone.
            </Notice>
          ))
        }
        query={unreachable ? { data: undefined, error: null, refetch: queries.search.refetch } : queries[segment]}
        renderItem={(course) => <CourseCard course={course} from={from} note={visitsOf(course)} />}
        empty={empty[segment]}
        after={<CourseCredits />}
      />
      {adding && <NewCourseDialog name={typed.trim()} onAdded={showAdded} onDismiss={() => setAdding(false)} />}
    </>
  );
}
