import { NavigationContext, type NavigationAction } from '@react-navigation/native';
import { useContext, useEffect, useState, type ReactElement } from 'react';
import DiscardDialog from './DiscardDialog';
import Notice from './Notice';
import PillButton, { type PillButtonProps } from './PillButton';
import ScreenLayout, { type ScreenLayoutProps } from './ScreenLayout';
import ScrollBody from './ScrollBody';

interface FormLayoutProps extends ScreenLayoutProps {
  /** From `useForm`, or anything of this shape. */
  form: { submit: () => unknown; submitting?: boolean; error?: string | null; hasUnsavedInput?: () => boolean };
  submitLabel: string;
  submitTone?: PillButtonProps['tone'];
  submitDisabled?: boolean;
}

/** Scrolling fields, with the button and any failure pinned above the keyboard. It asks before typed text is lost. */
export default function FormLayout(props: FormLayoutProps): ReactElement {
  const { form, submitLabel, submitTone, submitDisabled, footer, children, ...screen } = props;
  const { hasUnsavedInput } = form;
  const navigation = useContext(NavigationContext);
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);

  useEffect(
    () =>
      navigation?.addListener('beforeRemove', (event) => {
        if (!hasUnsavedInput?.()) return;
        event.preventDefault();
        setLeaving(event.data.action);
      }),
    [navigation, hasUnsavedInput],
  );

  return (
    <ScreenLayout
      {...screen}
      footer={
        <>
          {form.error ? <Notice tone="error">{form.error}</Notice> : null}
          {footer}
          <PillButton
            label={submitLabel}
            tone={submitTone}
            disabled={submitDisabled}
            busy={form.submitting}
            onPress={() => form.submit()}
          />
        </>
      }
    >
      <ScrollBody>{children}</ScrollBody>
      <DiscardDialog
        visible={leaving !== null}
        onConfirm={() => leaving && navigation?.dispatch(leaving)}
        onDismiss={() => setLeaving(null)}
      />
    </ScreenLayout>
  );
}
