import { readDecimal } from '@golf/core/courses/cardFigures';
import { ratingProblem, slope, type TeeSet } from '@golf/core/schemas/course';
import type { ReactElement } from 'react';
import { z } from 'zod';
import Muted from '@/components/common/Muted';
import TextField from '@/components/common/TextField';
import FormDialog from '@/components/common/FormDialog';
import { useForm } from '@/hooks/useForm';
import { api } from '@/services/api/client';
import { refreshRound } from '@/services/rounds/roundActions';

interface RatingDialogProps {
  roundId: string;
  tee: TeeSet;
  onDismiss: () => void;
}

/** Supplies the rating and slope that a locked round's tee lacked. */
export default function RatingDialog({ roundId, tee, onDismiss }: RatingDialogProps): ReactElement {
  const rating = z.number('Must be a number such as 71.3').superRefine((value, context) => {
    const problem = ratingProblem(value, tee.pars);
    if (problem) context.addIssue(problem);
  });
  const form = useForm({
    schema: z.object({ rating, slope }),
    initial: { rating: String(tee.rating ?? ''), slope: String(tee.slope ?? '') },
    toInput: (typed) => ({ rating: readDecimal(typed.rating), slope: readDecimal(typed.slope) }),
    async onSubmit(figures) {
      await api.patch(`/rounds/${roundId}`, { rating: { teeSetId: tee.id, ...figures } });
      await refreshRound(roundId);
      onDismiss();
    },
  });
  return (
    <FormDialog title={`Rate the ${tee.name} tee`} form={form} submitLabel="Save rating" onDismiss={onDismiss}>
      <Muted>From the printed card. They change only the differentials, and cannot be changed again.</Muted>
      <TextField label="Course rating" inputMode="decimal" readOnly={tee.rating !== null} {...form.text('rating')} />
      <TextField label="Slope" inputMode="numeric" readOnly={tee.slope !== null} {...form.text('slope')} />
    </FormDialog>
  );
}
