import { memberInput } from '@golf/core/schemas/trip';
import { useState, type ReactElement } from 'react';
import Card from '@/components/common/Card';
import Muted from '@/components/common/Muted';
import Notice from '@/components/common/Notice';
import PillButton from '@/components/common/PillButton';
import TextField from '@/components/common/TextField';
import { useForm } from '@/hooks/useForm';
import { addMember } from '@/services/api/tripChanges';
import { showToast } from '@/services/toast';
import { newId } from '@/utils/newId';
import IndexField, { typedIndex } from './IndexField';

interface GuestFormProps {
  tripId: string;
}

const BLANK = { guestName: '', handicapIndex: '' };

export default function GuestForm({ tripId }: GuestFormProps): ReactElement {
  // One id for each guest, so that trying again after a lost reply adds them once.
  const [id, setId] = useState(newId);
  const form = useForm({
    schema: memberInput,
    initial: BLANK,
    toInput: ({ guestName, handicapIndex }) => ({ id, guestName, handicapIndex: typedIndex(handicapIndex) }),
    onSubmit: async (guest): Promise<void> => {
      await addMember(tripId, guest);
      showToast(`${guest.guestName} is on the trip`);
      setId(newId());
      form.set(BLANK);
    },
  });
  const { errors } = form;
  const add = (): void => void form.submit();

  return (
    <Card>
      <Muted>A guest needs no account. With the join link they can later claim their place and scores.</Muted>
      <TextField label="Guest’s name" autoCapitalize="words" onSubmitEditing={add} {...form.text('guestName')} />
      <IndexField label="Handicap index (optional)" onSubmitEditing={add} {...form.text('handicapIndex')} />
      {form.error && !errors.guestName && !errors.handicapIndex && <Notice tone="error">{form.error}</Notice>}
      <PillButton label="Add guest" icon="plus" tone="tonal" busy={form.submitting} onPress={add} />
    </Card>
  );
}
