import type { ReactElement } from 'react';
import ClockInput, { type ClockInputProps } from './ClockInput';
import Field, { type FieldProps } from './Field';

type DateFieldProps = FieldProps & Omit<ClockInputProps, 'mode'>;

/** Its value is `YYYY-MM-DD`. */
export default function DateField({ hint, hideLabel, style, ...input }: DateFieldProps): ReactElement {
  return (
    <Field label={input.label} error={input.error} hint={hint} hideLabel={hideLabel} style={style}>
      <ClockInput mode="date" {...input} />
    </Field>
  );
}
