import { countryName, searchCountries } from '@golf/core/countries';
import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { shared } from '@/styles/shared';
import { useInputStyle } from '@/styles/useInputStyle';
import { useAppTheme } from '@/theme';
import Field, { type FieldProps } from './Field';
import ListRow from './ListRow';
import Muted from './Muted';
import Sheet from './Sheet';
import TextField from './TextField';

interface CountrySelectorProps extends FieldProps {
  /** A two-letter code, or empty. */
  value: string;
  onChange: (code: string) => void;
}

export default function CountrySelector({ value, onChange, ...field }: CountrySelectorProps): ReactElement {
  const { colors } = useAppTheme();
  const box = useInputStyle(field.error);
  const [typed, setTyped] = useState<string | null>(null);
  const shown = value ? countryName(value) : 'Choose a country';
  const matches = typed === null ? [] : searchCountries(typed);

  function choose(code: string): void {
    onChange(code);
    setTyped(null);
  }

  return (
    <Field {...field}>
      <Pressable
        role="button"
        aria-label={`${field.label}: ${shown}`}
        onPress={() => setTyped('')}
        style={({ pressed }) => [box, shared.row, pressed && shared.pressed]}
      >
        <Text style={[shared.grow, styles.value, !value && { color: colors.onSurfaceVariant }]}>{shown}</Text>
        <Icon source="chevron-down" size={22} color={colors.onSurfaceVariant} />
      </Pressable>
      <Sheet tall visible={typed !== null} title={field.label} onDismiss={() => setTyped(null)}>
        <TextField
          label="Search countries"
          hideLabel
          placeholder="Search"
          icon="magnify"
          autoFocus
          autoCorrect={false}
          value={typed ?? ''}
          onChangeText={setTyped}
          onSubmitEditing={() => typed && matches[0] && choose(matches[0])}
        />
        {matches.map((code) => (
          <ListRow key={code} title={countryName(code)} onPress={() => choose(code)} />
        ))}
        {matches.length === 0 && <Muted>No country has that name. Check the spelling.</Muted>}
      </Sheet>
    </Field>
  );
}

const styles = StyleSheet.create({ value: { fontSize: 16 } });
