import { countryName, searchCountries } from '@golf/core/countries';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import ListRow from '@/components/common/ListRow';
import Muted from '@/components/common/Muted';
import Sheet from '@/components/common/Sheet';
import TextField from '@/components/common/TextField';

interface CountryDialogProps {
  /** Takes a two-letter code. */
  onChoose: (country: string) => void;
  /** Called after a choice too. */
  onDismiss: () => void;
}

export default function CountryDialog({ onChoose, onDismiss }: CountryDialogProps): ReactElement {
  const [typed, setTyped] = useState('');
  const matches = searchCountries(typed);

  function choose(country: string): void {
    onChoose(country);
    onDismiss();
  }

  return (
    <Sheet tall visible title="Home country" onDismiss={onDismiss}>
      <TextField
        label="Search countries"
        hideLabel
        placeholder="Search"
        icon="magnify"
        autoFocus
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => typed && matches[0] && choose(matches[0])}
      />
      <View>
        {matches.map((country) => (
          <ListRow key={country} title={countryName(country)} onPress={() => choose(country)} />
        ))}
      </View>
      {matches.length === 0 && <Muted>No country has that name. Check the spelling.</Muted>}
    </Sheet>
  );
}
