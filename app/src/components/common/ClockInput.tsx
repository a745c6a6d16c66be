import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { shared } from '@/styles/shared';
import { useInputStyle } from '@/styles/useInputStyle';
import { useAppTheme } from '@/theme';
import { formatDay, localDay, localTime, today } from '@/utils/dates';

export interface ClockInputProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`, or empty. */
  value: string;
  onChange: (value: string) => void;
  min?: string;
  max?: string;
  error?: string;
}

/** Noon, and a day with no change of clocks, so that the picker never shifts what it is given. */
function asDate(mode: ClockInputProps['mode'], value: string): Date {
  return new Date(mode === 'date' ? `${value || today()}T12:00:00` : `2001-01-15T${value || '09:00'}:00`);
}

/** The system's picker: iOS draws its own compact control, and Android opens a dialog. */
export default function ClockInput({ mode, label, value, onChange, min, max, error }: ClockInputProps): ReactElement {
  const { colors } = useAppTheme();
  const box = useInputStyle(error);
  const write = mode === 'date' ? localDay : localTime;
  const picker = {
    mode,
    value: asDate(mode, value),
    minimumDate: min ? asDate(mode, min) : undefined,
    maximumDate: max ? asDate(mode, max) : undefined,
    onValueChange: (_event: unknown, chosen: Date) => onChange(write(chosen)),
  };

  if (Platform.OS === 'ios' && value) {
    return (
      <View style={[box, styles.box]}>
        <DateTimePicker {...picker} display="compact" accentColor={colors.primary} accessibilityLabel={label} />
      </View>
    );
  }
  const shown = value ? (mode === 'date' ? formatDay(value) : value) : 'Choose';
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${shown}`}
      onPress={() => (Platform.OS === 'ios' ? onChange(write(picker.value)) : DateTimePickerAndroid.open(picker))}
      style={({ pressed }) => [box, styles.box, pressed && shared.pressed]}
    >
      <Text variant="bodyLarge">{shown}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({ box: { alignItems: 'flex-start', justifyContent: 'center' } });
