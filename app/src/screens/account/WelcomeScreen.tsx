import { countryName } from '@golf/core/countries';
import { profileChange } from '@golf/core/schemas/account';
import { getLocales } from 'expo-localization';
import { useState, type ReactElement } from 'react';
import { Text } from 'react-native-paper';
import FormLayout from '@/components/common/FormLayout';
import SelectorField from '@/components/common/SelectorField';
import TextField from '@/components/common/TextField';
import CountryDialog from '@/components/Settings/CountryDialog';
import { useForm } from '@/hooks/useForm';
import { changeProfile } from '@/services/api/profile';
import { signOut, useMe } from '@/stores/session';

const introduction = profileChange.pick({ displayName: true, country: true });

/** The phone's region, where that is a country: Latin American Spanish gives "419". */
function phoneCountry(): string {
  return introduction.safeParse({ country: getLocales()[0]?.regionCode }).data?.country ?? '';
}

export default function WelcomeScreen(): ReactElement {
  const { displayName } = useMe();
  const [choosingCountry, setChoosingCountry] = useState(false);
  const form = useForm({
    schema: introduction,
    initial: () => ({ displayName, country: phoneCountry() }),
    onSubmit: changeProfile,
  });

  return (
    <FormLayout
      title="Welcome"
      actions={[{ icon: 'logout', label: 'Sign out', onPress: signOut }]}
      form={form}
      submitLabel="Continue"
      submitDisabled={!form.values.country}
    >
      <Text variant="bodyLarge">Two things before the first tee.</Text>
      <TextField
        label="Your name"
        hint="It goes on the card, and friends find you by it."
        autoComplete="name"
        autoCapitalize="words"
        selectTextOnFocus
        returnKeyType="done"
        {...form.text('displayName')}
      />
      <SelectorField
        icon="earth"
        label="Home country"
        value={form.values.country ? countryName(form.values.country) : undefined}
        placeholder="Choose a country"
        error={form.errors.country}
        onPress={() => setChoosingCountry(true)}
      />
      {choosingCountry && (
        <CountryDialog onChoose={(country) => form.set({ country })} onDismiss={() => setChoosingCountry(false)} />
      )}
    </FormLayout>
  );
}
