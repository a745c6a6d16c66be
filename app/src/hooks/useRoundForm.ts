import type { Arrangement } from '@golf/core/rounds/arrangement';
import type { CourseDetail } from '@golf/core/schemas/course';
import { setupChange } from '@golf/core/schemas/roundInput';
import { z } from 'zod';
import type { LocalSetup } from '@/services/rounds/roundActions';
import { useMe } from '@/stores/session';
import { reviewDraft, type IndexLookup, type RoundDraft } from '@/utils/roundDraft';
import { useCourse } from './useCourse';
import { useForm, type Form } from './useForm';
import { useFriends } from './useFriends';

export interface RoundForm extends Form<RoundDraft> {
  /** The chosen course, with the draft's own copies among its tees. */
  course: CourseDetail | null;
  /** The round as it would be played. Null until it has a tee. */
  arrangement: Arrangement | null;
  indexOf: IndexLookup;
}

interface RoundPlan {
  course: CourseDetail;
  setup: LocalSetup;
  arrangement: Arrangement;
}

const wireSetup = setupChange.omit({ id: true, removePlayerIds: true });

function withEveryTee(draft: RoundDraft, fetched: CourseDetail | undefined): CourseDetail | null {
  if (!draft.course) return null;
  const known = [...(fetched?.teeSets ?? []), ...draft.course.teeSets, ...draft.tees];
  const teeSets = known
    .filter((tee, at) => known.findIndex(({ id }) => id === tee.id) === at)
    .map((tee) => ({ mine: false, ...tee, ...draft.tees.find(({ id }) => id === tee.id) }));
  return { ...(fetched ?? draft.course), teeSets };
}

/** The form behind New round and Edit round. It applies the server's own checks, since the round may be sent much later. */
export function useRoundForm(initial: () => RoundDraft, onSubmit: (plan: RoundPlan) => void): RoundForm {
  const me = useMe();
  const friends = useFriends().data ?? [];
  const indexOf: IndexLookup = (userId) => [me, ...friends].find(({ id }) => id === userId)?.handicapIndex ?? null;

  const form: Form<RoundDraft> = useForm({
    initial,
    schema: z.unknown().transform((_, context): RoundPlan => {
      for (const { field, message } of problems) context.addIssue({ code: 'custom', path: field.split('.'), message });
      if (!course || !plan) return z.NEVER;
      const { error } = wireSetup.safeParse(plan.setup);
      for (const { path, message } of error?.issues ?? []) context.addIssue({ code: 'custom', path, message });
      return { course, ...plan };
    }),
    onSubmit,
  });
  const course = withEveryTee(form.values, useCourse(form.values.course?.id).data);
  const { plan, problems } = reviewDraft(form.values, course?.teeSets ?? [], indexOf);
  return { ...form, course, arrangement: plan?.arrangement ?? null, indexOf };
}
