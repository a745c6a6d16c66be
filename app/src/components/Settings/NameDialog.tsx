import { profileChange } from '@golf/core/schemas/account';
import type { ReactElement } from 'react';
import FormDialog from '@/components/common/FormDialog';
import TextField from '@/components/common/TextField';
import { useForm } from '@/hooks/useForm';
import { changeProfile } from '@/services/api/profile';
import { useMe } from '@/stores/session';

interface NameDialogProps {
  onDismiss: () => void;
}

export default function NameDialog({ onDismiss }: NameDialogProps): ReactElement {
  const { displayName } = useMe();
  const form = useForm({
    schema: profileChange,
    initial: { displayName },
    onSubmit: (change) => changeProfile(change).then(onDismiss),
  });

  return (
    <FormDialog title="Your name" form={form} submitLabel="Save" onDismiss={onDismiss}>
      <TextField
        label="Display name"
        hint="Friends find you by it."
        autoFocus
        autoCapitalize="words"
        onSubmitEditing={() => void form.submit()}
        {...form.text('displayName')}
      />
    </FormDialog>
  );
}
