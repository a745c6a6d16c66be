import { useState, type ReactElement } from 'react';
import FrontDoor from '@/components/common/FrontDoor';
import Notice from '@/components/common/Notice';
import PillButton from '@/components/common/PillButton';
import TextField from '@/components/common/TextField';
import { useSignIn } from '@/hooks/useSignIn';

export default function SignInScreen(): ReactElement {
  const { method, busy, failure, keyField, signIn } = useSignIn();
  const [name, setName] = useState<string | null>(null);
  const submit = (): void => signIn(name ?? '');
  const label = method?.provider?.name ? `Sign in with ${method.provider.name}` : 'Sign in';

  return (
    <FrontDoor>
      {failure ? <Notice tone="error">{failure}</Notice> : null}
      {keyField && (
        <TextField
          label="Server key"
          hint="It is shown under the server’s QR code."
          autoCapitalize="none"
          autoCorrect={false}
          {...keyField}
        />
      )}
      {name !== null && (
        <TextField
          label="Who are you?"
          hint="Each name is its own trial account, with no password."
          autoFocus
          autoCorrect={false}
          maxLength={40}
          returnKeyType="go"
          value={name}
          onChangeText={setName}
          onSubmitEditing={submit}
        />
      )}
      <PillButton label={failure ? 'Try again' : label} busy={busy} onPress={submit} />
      {method && !method.provider && name === null && (
        <PillButton tone="plain" label="Be someone else" onPress={() => setName('')} />
      )}
    </FrontDoor>
  );
}
