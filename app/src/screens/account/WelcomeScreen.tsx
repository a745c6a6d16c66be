import { profileChange, type Me } from '@golf/core/schemas/account';
import { getLocales } from 'expo-localization';
import type { ReactElement } from 'react';
import { Text } from 'react-native-paper';
import CountrySelector from '@/components/common/CountrySelector';
import FormLayout from '@/components/common/FormLayout';
import TextField from '@/components/common/TextField';
import { useForm } from '@/hooks/useForm';
import { api } from '@/services/api/client';
import { setUser, signOut, useMe } from '@/stores/session';

const introduction = profileChange.pick({ displayName: true, country: true });

/** The phone's region, where that is a country: Latin American Spanish gives "419". */
function phoneCountry(): string {
  return introduction.safeParse({ country: getLocales()[0]?.regionCode }).data?.country ?? '';
}

export default function WelcomeScreen(): ReactElement {
  const { displayName } = useMe();
  const form = useForm({
    schema: introduction,
    initial: () => ({ displayName, country: phoneCountry() }),
    onSubmit: async (change) => setUser((await api.patch<Me>('/me', change)).data),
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
      <CountrySelector
        label="Home country"
        value={form.values.country}
        error={form.errors.country}
        onChange={(country) => form.set({ country })}
      />
    </FormLayout>
  );
}
