import { FORMER_PLAYER } from '@golf/core/limits';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Text } from 'react-native-paper';
import Card from '@/components/common/Card';
import FormLayout from '@/components/common/FormLayout';
import TextField from '@/components/common/TextField';
import DataDownloadRow from '@/components/Settings/DataDownloadRow';
import { messageOf } from '@/services/api/client';
import { deleteAccount } from '@/services/myData/deleteAccount';
import { showToast } from '@/services/toast';
import { useMe } from '@/stores/session';

const CONFIRMATION = 'DELETE';

export default function DeleteAccountScreen(): ReactElement {
  const { id } = useMe();
  const [typed, setTyped] = useState('');
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => deleteAccount(id),
    onSuccess: () => showToast('Your account was deleted'),
  });
  return (
    <FormLayout
      title="Delete account"
      form={{ submit: () => mutate(), submitting: isPending, error: error && messageOf(error) }}
      submitLabel="Delete my account"
      submitTone="danger"
      submitDisabled={typed.trim() !== CONFIRMATION}
    >
      <Text variant="bodyLarge">
        This deletes your profile, friends, handicap, activities, posts, photos and videos. It cannot be undone.
      </Text>
      <Text variant="bodyLarge">
        Rounds and trips that others share carry on with their results, and show you as “{FORMER_PLAYER}”. The rest are
        deleted.
      </Text>
      <Card>
        <DataDownloadRow />
      </Card>
      <TextField
        label={`Type ${CONFIRMATION} to confirm`}
        hint="In capital letters"
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        value={typed}
        onChangeText={setTyped}
      />
    </FormLayout>
  );
}
