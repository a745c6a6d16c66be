import type { ReactElement } from 'react';
import ClockInput, { type ClockInputProps } from './ClockInput';
import Field, { type FieldProps } from './Field';

type TimeFieldProps = FieldProps & Omit<ClockInputProps, 'mode'>;

/** Its value is 24-hour `HH:mm`. */
export default function TimeField({ hint, hideLabel, style, ...input }: TimeFieldProps): ReactElement {
  return (
    <Field label={input.label} error={input.error} hint={hint} hideLabel={hideLabel} style={style}>
      <ClockInput mode="time" {...input} />
    </Field>
  );
}
