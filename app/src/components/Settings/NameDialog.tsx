import { profileChange } from '@golf/core/schemas/account';
import type { ReactElement } from 'react';
import Notice from '@/components/common/Notice';
import PillButton from '@/components/common/PillButton';
import Sheet from '@/components/common/Sheet';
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
  const save = (): void => void form.submit();
  return (
    <Sheet
      visible
      title="Your name"
      onDismiss={onDismiss}
      footer={<PillButton label="Save" busy={form.submitting} onPress={save} />}
    >
      <TextField
        label="Display name"
        hint="Friends find you by it."
        autoFocus
        onSubmitEditing={save}
        {...form.text('displayName')}
      />
      {form.error && !form.errors.displayName && <Notice tone="error">{form.error}</Notice>}
    </Sheet>
  );
}
