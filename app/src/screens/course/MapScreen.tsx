import { pointOf } from '@golf/core/places/distance';
import { counted } from '@golf/core/scoring/format';
import { Fragment, useEffect, useMemo, useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import DetailLayout from '@/components/common/DetailLayout';
import EmptyState from '@/components/common/EmptyState';
import Muted from '@/components/common/Muted';
import SectionTitle from '@/components/common/SectionTitle';
import CourseCard from '@/components/Course/CourseCard';
import CourseVisits from '@/components/Course/CourseVisits';
import PinMap from '@/components/Place/PinMap';
import { usePlayedCourses } from '@/hooks/useCourseLists';
import type { ScreenProps } from '@/navigation/types';
import type { Pin } from '@/utils/mapLayout';

export default function MapScreen({ navigation }: ScreenProps<'Map'>): ReactElement {
  const { height } = useWindowDimensions();
  const played = usePlayedCourses();
  const [selected, setSelected] = useState<Pin[]>([]);
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = played;

  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [data, hasNextPage, isFetching, isError, fetchNextPage]);

  const pins = useMemo(
    () =>
      (data ?? []).flatMap((course) => {
        const point = pointOf(course);
        return point ? { id: course.id, title: course.name, ...point } : [];
      }),
    [data],
  );
  const unplaced = data?.filter((course) => !pointOf(course)) ?? [];

  return (
    <DetailLayout
      title="Map"
      subtitle={data?.length ? `${counted(data.length, 'course')} played` : undefined}
      tab="Courses"
      query={played}
    >
      {(courses) => (
        <>
          {courses.length === 0 && (
            <EmptyState
              icon="map-marker-outline"
              title="Play a round to drop your first pin"
              action={{ label: 'New round', onPress: () => navigation.navigate('NewRound') }}
            />
          )}
          {pins.length > 0 && (
            <PinMap pins={pins} height={Math.min(420, Math.max(220, height * 0.42))} onSelect={setSelected} />
          )}
          {pins.length > 0 && selected.length === 0 && <Muted>Tap a pin to see your rounds there.</Muted>}
          {selected.map(({ id, title }) => (
            <Fragment key={id}>
              <SectionTitle
                action={{
                  label: 'Course',
                  accessibilityLabel: `Course page of ${title}`,
                  onPress: () => navigation.navigate('Course', { courseId: id }),
                }}
              >
                {title}
              </SectionTitle>
              <CourseVisits courseId={id} />
            </Fragment>
          ))}
          {unplaced.length > 0 && <SectionTitle>Not on the map</SectionTitle>}
          {unplaced.map((course) => (
            <CourseCard
              key={course.id}
              course={course}
              note={course.mine ? 'Edit the course to place it.' : 'Whoever added it can place it.'}
            />
          ))}
        </>
      )}
    </DetailLayout>
  );
}
