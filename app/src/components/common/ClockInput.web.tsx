import type { ReactElement } from 'react';
import { useInputStyle } from '@/styles/useInputStyle';
import { useAppTheme } from '@/theme';
import type { ClockInputProps } from './ClockInput';

/** What react-native-web gives every other input. */
const FONT = '16px -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif';

/** The browser's own date or time input. */
export default function ClockInput({ mode, label, onChange, error, ...input }: ClockInputProps): ReactElement {
  const { colors } = useAppTheme();
  const box = useInputStyle(error);
  return (
    <input
      {...input}
      type={mode}
      aria-label={label}
      aria-invalid={Boolean(error)}
      onChange={(event) => onChange(event.target.value)}
      style={{
        ...box,
        width: '100%',
        boxSizing: 'border-box',
        borderStyle: 'solid',
        font: FONT,
        color: colors.onSurface,
      }}
    />
  );
}
