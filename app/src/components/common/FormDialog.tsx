import { useState, type ReactElement, type ReactNode } from 'react';
import DiscardDialog from './DiscardDialog';
import Notice from './Notice';
import PillButton from './PillButton';
import Sheet from './Sheet';
import type { Form } from '@/hooks/useForm';

interface FormDialogProps {
  title: string;
  form: Pick<Form<unknown>, 'submit' | 'submitting' | 'error' | 'hasUnsavedInput'>;
  submitLabel: string;
  onDismiss: () => void;
  children: ReactNode;
}

/** A form over the screen that needs it. It asks before typed text is lost. */
export default function FormDialog({ title, form, submitLabel, onDismiss, children }: FormDialogProps): ReactElement {
  const [leaving, setLeaving] = useState(false);
  return (
    <Sheet
      visible
      title={title}
      onDismiss={() => (form.hasUnsavedInput() ? setLeaving(true) : onDismiss())}
      footer={
        <>
          {form.error ? <Notice tone="error">{form.error}</Notice> : null}
          <PillButton label={submitLabel} busy={form.submitting} onPress={() => void form.submit()} />
        </>
      }
    >
      {children}
      <DiscardDialog visible={leaving} onConfirm={onDismiss} onDismiss={() => setLeaving(false)} />
    </Sheet>
  );
}
