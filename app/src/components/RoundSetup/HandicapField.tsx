import type { ComponentProps, ReactElement } from 'react';
import { Platform } from 'react-native';
import TextField from '@/components/common/TextField';

/** A decimal pad has no plus sign. These do, and a browser's telephone pad would lack the point. */
const KEYBOARD = Platform.select({ ios: 'numbers-and-punctuation', android: 'phone-pad', default: 'default' } as const);

/** A field for a handicap, to be read with `parseHandicap`. */
export default function HandicapField(props: ComponentProps<typeof TextField>): ReactElement {
  return (
    <TextField
      keyboardType={KEYBOARD}
      autoCorrect={false}
      autoComplete="off"
      maxLength={10}
      selectTextOnFocus
      {...props}
    />
  );
}
