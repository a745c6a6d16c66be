import { courseChange, type CourseChange } from '@golf/core/schemas/course';
import type { ReactElement } from 'react';
import { z } from 'zod';
import TextField from '@/components/common/TextField';
import PlaceSelector, { type ChosenPlace } from '@/components/Place/PlaceSelector';
import type { Form } from '@/hooks/useForm';

export interface CourseDraft {
  courseName: string;
  place: ChosenPlace | null;
}

/** A course that is not placed, or is placed only by coordinates, is taken to be in `homeCountry`. */
export function courseDraftSchema(homeCountry: string): z.ZodType<{ details: CourseChange }> {
  return z
    .object({ courseName: courseChange.shape.name, place: z.custom<ChosenPlace | null>() })
    .transform(({ courseName, place }) => ({
      details: {
        name: courseName,
        town: place?.town?.slice(0, 80),
        country: place?.country ?? homeCountry,
        lat: place?.lat,
        lng: place?.lng,
      },
    }));
}

interface CourseFieldsProps {
  form: Pick<Form<CourseDraft>, 'values' | 'set' | 'text'>;
}

export default function CourseFields({ form }: CourseFieldsProps): ReactElement {
  return (
    <>
      <TextField label="Course name" autoCapitalize="words" maxLength={120} {...form.text('courseName')} />
      <PlaceSelector
        positionOnly
        label="Where it is (optional)"
        value={form.values.place}
        onChange={(place) => form.set({ place })}
      />
    </>
  );
}
