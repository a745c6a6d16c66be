import { draftOf, teeDraftSchema, type TeeDraft } from '@golf/core/courses/teeDraft';
import type { CourseDetail } from '@golf/core/schemas/course';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { useForm } from '@/hooks/useForm';
import { addCourse } from '@/services/api/courses';
import { useMe } from '@/stores/session';
import CourseFields, { courseDraftSchema, type CourseDraft } from './CourseFields';
import FormDialog from '@/components/common/FormDialog';
import TeeFields from './TeeFields';

/** The code that ISO 3166 leaves for an unknown country. */
const UNKNOWN_COUNTRY = 'ZZ';

interface NewCourseDialogProps {
  /** What was typed in the search. */
  name: string;
  onAdded: (course: CourseDetail) => void;
  onDismiss: () => void;
}

/** A course and its first tee, from the printed card. */
export default function NewCourseDialog({ name, onAdded, onDismiss }: NewCourseDialogProps): ReactElement {
  const { units, country } = useMe();
  const form = useForm({
    schema: z.intersection(courseDraftSchema(country ?? UNKNOWN_COUNTRY), teeDraftSchema()),
    initial: (): CourseDraft & TeeDraft => ({ courseName: name, place: null, ...draftOf(units) }),
    onSubmit: ({ details, ...card }) => onAdded(addCourse(details, card)),
  });
  return (
    <FormDialog title="Add a course" form={form} submitLabel="Save course" onDismiss={onDismiss}>
      <CourseFields form={form} />
      <TeeFields form={form} />
    </FormDialog>
  );
}
