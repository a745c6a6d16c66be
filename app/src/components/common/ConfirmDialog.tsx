import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Text } from 'react-native-paper';
import { messageOf } from '@/services/api/client';
import Notice from './Notice';
import PillButton from './PillButton';
import Sheet, { type SheetProps } from './Sheet';

interface ConfirmDialogProps extends Omit<SheetProps, 'footer'> {
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  confirmDisabled?: boolean;
  /** The dialog waits for it, then dismisses itself, or stays open to show why it failed. */
  onConfirm: () => unknown;
}

function OpenDialog(props: ConfirmDialogProps): ReactElement {
  const {
    message,
    confirmLabel,
    cancelLabel = 'Cancel',
    danger,
    confirmDisabled,
    onConfirm,
    children,
    ...sheet
  } = props;
  const confirm = useMutation({ mutationFn: async () => onConfirm(), onSuccess: () => sheet.onDismiss() });
  return (
    <Sheet
      {...sheet}
      footer={
        <>
          {confirm.error && <Notice tone="error">{messageOf(confirm.error)}</Notice>}
          <PillButton
            label={confirmLabel}
            tone={danger ? 'danger' : 'primary'}
            disabled={confirmDisabled}
            busy={confirm.isPending}
            onPress={() => confirm.mutate()}
          />
          <PillButton label={cancelLabel} tone="plain" onPress={sheet.onDismiss} />
        </>
      }
    >
      {message ? <Text variant="bodyLarge">{message}</Text> : null}
      {children}
    </Sheet>
  );
}

export default function ConfirmDialog(props: ConfirmDialogProps): ReactElement | null {
  return props.visible ? <OpenDialog {...props} /> : null;
}
