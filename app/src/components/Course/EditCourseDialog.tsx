import { formatCoordinates } from '@golf/core/places/coordinates';
import { pointOf } from '@golf/core/places/distance';
import type { Course } from '@golf/core/schemas/course';
import type { ReactElement } from 'react';
import { useForm } from '@/hooks/useForm';
import { changeCourse } from '@/services/api/courses';
import CourseFields, { courseDraftSchema, type CourseDraft } from './CourseFields';
import FormDialog from '@/components/common/FormDialog';

interface EditCourseDialogProps {
  course: Course;
  onDismiss: () => void;
}

export default function EditCourseDialog({ course, onDismiss }: EditCourseDialogProps): ReactElement {
  const { name, town, country } = course;
  const point = pointOf(course);
  const form = useForm({
    schema: courseDraftSchema(country),
    initial: (): CourseDraft => ({
      courseName: name,
      place: point
        ? { name: town ?? formatCoordinates(point), town, ...point }
        : town
          ? { name: town, town, lat: null, lng: null }
          : null,
    }),
    onSubmit: ({ details }) => changeCourse(course.id, details).then(onDismiss),
  });
  return (
    <FormDialog title="Edit the course" form={form} submitLabel="Save course" onDismiss={onDismiss}>
      <CourseFields form={form} />
    </FormDialog>
  );
}
