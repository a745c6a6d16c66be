import { formatHandicap, parseHandicap } from '@golf/core/handicap/handicapText';
import { useState, type ReactElement } from 'react';
import ConfirmDialog from '@/components/common/ConfirmDialog';
import TextField from '@/components/common/TextField';
import { changeProfile } from '@/services/api/profile';
import { useMe } from '@/stores/session';

interface StartingIndexDialogProps {
  onDismiss: () => void;
}

export default function StartingIndexDialog({ onDismiss }: StartingIndexDialogProps): ReactElement {
  const { startingIndex } = useMe();
  const [typed, setTyped] = useState(startingIndex === null ? '' : formatHandicap(startingIndex));
  const { value, problem } = parseHandicap(typed);
  // "12." and "+" are on their way to being right.
  const unfinished = /^\+?(\d+[.,])?$/.test(typed);
  return (
    <ConfirmDialog
      visible
      title="Starting index"
      message="You play off this until three full rounds on rated tees give you an index here."
      confirmLabel="Save"
      confirmDisabled={problem !== null}
      onConfirm={() => changeProfile({ startingIndex: value })}
      onDismiss={onDismiss}
    >
      <TextField
        label="Handicap index"
        hint="Such as 12.4, or +2.1. Leave it empty for none."
        keyboardType="numbers-and-punctuation"
        autoFocus
        value={typed}
        error={problem && !unfinished ? problem : undefined}
        onChangeText={setTyped}
      />
    </ConfirmDialog>
  );
}
