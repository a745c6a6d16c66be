import { draftOf, teeDraftSchema } from '@golf/core/courses/teeDraft';
import { MAX_TEES, type CourseDetail, type TeeSet } from '@golf/core/schemas/course';
import type { ReactElement } from 'react';
import Muted from '@/components/common/Muted';
import { useForm } from '@/hooks/useForm';
import { saveTee } from '@/services/api/courses';
import { useMe } from '@/stores/session';
import FormDialog from '@/components/common/FormDialog';
import TeeFields from './TeeFields';

interface TeeDialogProps {
  course: CourseDetail;
  /** The tee to edit. Without one it adds a tee. */
  tee?: TeeSet;
  onSaved?: (tee: TeeSet, course: CourseDetail) => void;
  /** Called after a save too. */
  onDismiss: () => void;
}

export default function TeeDialog({ course, tee, onSaved, onDismiss }: TeeDialogProps): ReactElement {
  const { units } = useMe();
  const form = useForm({
    schema: teeDraftSchema(tee),
    initial: () => draftOf(units, course, tee),
    onSubmit: (card) => {
      // Said here, because a queued write would be refused only once it is sent.
      if (!tee && course.teeSets.filter(({ mine }) => mine).length >= MAX_TEES) {
        throw new Error(`You can add at most ${MAX_TEES} tees to a course. Edit one of them instead.`);
      }
      const saved = saveTee(course, card, tee);
      onSaved?.(saved.tee, saved.course);
      onDismiss();
    },
  });
  return (
    <FormDialog title={tee ? 'Edit the tee' : 'Add a tee'} form={form} submitLabel="Save tee" onDismiss={onDismiss}>
      <Muted>
        {course.name}. Only your friends and trip companions see your version, and past rounds do not change.
      </Muted>
      <TeeFields form={form} />
    </FormDialog>
  );
}
