import type { TeeSet } from '@golf/core/schemas/course';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import DetailLayout from '@/components/common/DetailLayout';
import Muted from '@/components/common/Muted';
import PillButton from '@/components/common/PillButton';
import SectionTitle from '@/components/common/SectionTitle';
import CourseCredits from '@/components/Course/CourseCredits';
import CourseVisits from '@/components/Course/CourseVisits';
import EditCourseDialog from '@/components/Course/EditCourseDialog';
import FavouriteButton from '@/components/Course/FavouriteButton';
import TeeCard from '@/components/Course/TeeCard';
import TeeDialog from '@/components/Course/TeeDialog';
import { useCourse } from '@/hooks/useCourse';
import { usePosition } from '@/hooks/usePosition';
import type { ScreenProps } from '@/navigation/types';
import { useMe } from '@/stores/session';
import { shared } from '@/styles/shared';
import { describeWhere } from '@/utils/courseText';

export default function CourseScreen({ route, navigation }: ScreenProps<'Course'>): ReactElement {
  const { courseId } = route.params;
  const { units } = useMe();
  const { position } = usePosition();
  const query = useCourse(courseId);
  const [editingTee, setEditingTee] = useState<{ tee?: TeeSet } | null>(null);
  const [editingCourse, setEditingCourse] = useState(false);
  const edit = { icon: 'pencil-outline', label: 'Edit the course', onPress: () => setEditingCourse(true) };

  return (
    <DetailLayout title="Course" query={query} actions={query.data?.mine ? [edit] : []}>
      {(course) => (
        <>
          <View style={shared.row}>
            <View style={shared.grow}>
              <Text role="heading" aria-level={2} variant="headlineSmall" style={shared.bold}>
                {course.name}
              </Text>
              <Muted>
                {describeWhere(course, position?.point, units) || (course.mine ? 'Added by you' : 'Added by a golfer')}
              </Muted>
            </View>
            <FavouriteButton course={course} />
          </View>
          <PillButton icon="golf-tee" label="Play here" onPress={() => navigation.navigate('NewRound', { courseId })} />

          <SectionTitle action={{ icon: 'plus', label: 'Add a tee', onPress: () => setEditingTee({}) }}>
            Tees
          </SectionTitle>
          {course.teeSets.length === 0 && (
            <Muted>No card yet. Add a tee from the printed one: it takes a tap a hole.</Muted>
          )}
          {course.teeSets.map((tee) => (
            <TeeCard key={tee.id} tee={tee} onEdit={() => setEditingTee({ tee })} />
          ))}

          <SectionTitle>Your visits</SectionTitle>
          <CourseVisits courseId={courseId} />
          {course.source !== 'golfer' && <CourseCredits />}

          {editingTee && <TeeDialog course={course} tee={editingTee.tee} onDismiss={() => setEditingTee(null)} />}
          {editingCourse && <EditCourseDialog course={course} onDismiss={() => setEditingCourse(false)} />}
        </>
      )}
    </DetailLayout>
  );
}
