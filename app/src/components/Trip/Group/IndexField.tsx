import { parseHandicap } from '@golf/core/handicap/handicapText';
import type { ComponentProps, ReactElement } from 'react';
import HandicapField from '@/components/RoundSetup/HandicapField';

type IndexFieldProps = ComponentProps<typeof HandicapField> & { value: string };

/** A typed index as a schema takes it. What cannot be read becomes NaN, which is refused, and never "no index". */
export function typedIndex(text: string): number | null {
  const { value, problem } = parseHandicap(text);
  return problem ? NaN : value;
}

/** A form's index, whose refusal says what is wrong with the text itself. */
export default function IndexField({ error, ...field }: IndexFieldProps): ReactElement {
  return <HandicapField {...field} error={error && (parseHandicap(field.value).problem ?? error)} />;
}
