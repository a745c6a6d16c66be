import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Field from '@/components/common/Field';
import IconAction from '@/components/common/IconAction';
import TextField from '@/components/common/TextField';
import { shared } from '@/styles/shared';
import { TAP_TARGET } from '@/theme';

interface NumberStepperProps {
  label: string;
  /** NaN while what is typed is not a whole number, which the schemas then refuse. */
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
}

/** A whole number, typed or stepped. */
export default function NumberStepper({
  label,
  value,
  min,
  max,
  step = 1,
  onChange,
}: NumberStepperProps): ReactElement {
  const [typed, setTyped] = useState('');
  const width = 64 * useWindowDimensions().fontScale;
  const valid = value >= min && value <= max;
  const stepBy = (change: number): void => onChange(Math.min(max, Math.max(min, (value || 0) + change)));

  function type(text: string): void {
    setTyped(text);
    onChange(/^\s*\d+\s*$/.test(text) ? Number(text) : NaN);
  }

  return (
    <Field
      label={label}
      error={valid ? undefined : `Must be a whole number from ${min} to ${max}`}
      style={{ width: width + 2 * TAP_TARGET }}
    >
      <View style={[shared.row, styles.controls]}>
        <IconAction icon="minus" label={`${label}: less`} disabled={value <= min} onPress={() => stepBy(-step)} />
        <TextField
          label={label}
          hideLabel
          inputMode="numeric"
          selectTextOnFocus
          maxLength={6}
          value={Number.isNaN(value) ? typed : String(value)}
          onChangeText={type}
          centred
          style={{ width }}
        />
        <IconAction icon="plus" label={`${label}: more`} disabled={value >= max} onPress={() => stepBy(step)} />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({ controls: { gap: 0 } });
