import { formatHandicap } from '@golf/core/handicap/handicapText';
import type { ReactElement } from 'react';
import { z } from 'zod';
import FormDialog from '@/components/common/FormDialog';
import Muted from '@/components/common/Muted';
import HandicapField from '@/components/RoundSetup/HandicapField';
import { useForm } from '@/hooks/useForm';
import { changeProfile } from '@/services/api/profile';
import { useMe } from '@/stores/session';
import { typedHandicap } from '@/utils/typedHandicap';

interface StartingIndexDialogProps {
  onDismiss: () => void;
}

export default function StartingIndexDialog({ onDismiss }: StartingIndexDialogProps): ReactElement {
  const { startingIndex } = useMe();
  const form = useForm({
    schema: z.object({ startingIndex: typedHandicap('index') }),
    initial: { startingIndex: startingIndex === null ? '' : formatHandicap(startingIndex) },
    onSubmit: (change) => changeProfile(change).then(onDismiss),
  });

  return (
    <FormDialog title="Starting index" form={form} submitLabel="Save" onDismiss={onDismiss}>
      <Muted>You play off this until three full rounds on rated tees give you an index here.</Muted>
      <HandicapField
        label="Handicap index"
        hint="Such as 12.4, or +2.1. Leave it empty for none."
        autoFocus
        onSubmitEditing={() => void form.submit()}
        {...form.text('startingIndex')}
      />
    </FormDialog>
  );
}
