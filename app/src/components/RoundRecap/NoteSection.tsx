import { MAX_NOTE_LENGTH } from '@golf/core/limits';
import type { Round } from '@golf/core/schemas/round';
import { roundChange } from '@golf/core/schemas/roundInput';
import { useState, type ReactElement } from 'react';
import { Text } from 'react-native-paper';
import Muted from '@/components/common/Muted';
import SectionTitle from '@/components/common/SectionTitle';
import TextField from '@/components/common/TextField';
import FormDialog from '@/components/common/FormDialog';
import { useForm } from '@/hooks/useForm';
import { changeDetails } from '@/services/rounds/roundActions';
import { useMe } from '@/stores/session';

interface NoteSectionProps {
  round: Round;
}

function NoteDialog({ round, onDismiss }: NoteSectionProps & { onDismiss: () => void }): ReactElement {
  const form = useForm({
    schema: roundChange.pick({ note: true }),
    initial: { note: round.note },
    onSubmit(change) {
      changeDetails(round, change);
      onDismiss();
    },
  });
  return (
    <FormDialog title="Note" form={form} submitLabel="Save note" onDismiss={onDismiss}>
      <TextField
        label="Note on this round"
        hint="Everyone in the round can read it."
        multiline
        numberOfLines={4}
        autoFocus
        maxLength={MAX_NOTE_LENGTH}
        {...form.text('note')}
      />
    </FormDialog>
  );
}

export default function NoteSection({ round }: NoteSectionProps): ReactElement | null {
  const hosting = useMe().id === round.hostId;
  const [editing, setEditing] = useState(false);
  if (!hosting && !round.note) return null;
  const edit = {
    label: round.note ? 'Edit note' : 'Add a note',
    icon: 'pencil-outline',
    onPress: () => setEditing(true),
  };
  return (
    <>
      <SectionTitle action={hosting ? edit : undefined}>Note</SectionTitle>
      {round.note ? (
        <Text variant="bodyLarge">{round.note}</Text>
      ) : (
        <Muted>The weather, the shot of the day, the excuses.</Muted>
      )}
      {editing && <NoteDialog round={round} onDismiss={() => setEditing(false)} />}
    </>
  );
}
