import type { ReactElement } from 'react';
import ConfirmDialog from './ConfirmDialog';

interface DiscardDialogProps {
  visible: boolean;
  onConfirm: () => unknown;
  onDismiss: () => void;
}

/** The question that every form asks before typed text is lost. */
export default function DiscardDialog(props: DiscardDialogProps): ReactElement {
  return (
    <ConfirmDialog
      {...props}
      title="Discard your changes?"
      message="What you entered has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      danger
    />
  );
}
