import { useCallback, useRef, useState } from 'react';
import type { ZodType } from 'zod';
import { ApiError, messageOf } from '@/services/api/client';

interface FormOptions<Values, Output> {
  /** The schema that the server applies too. */
  schema: ZodType<Output>;
  initial: Values | (() => Values);
  /** Turns what was typed into the schema's input, where the two differ. */
  toInput?: (values: Values) => unknown;
  /** A rejection is shown beside the field it names, or else as the form's error. */
  onSubmit: (output: Output) => unknown;
}

type TextKey<Values> = { [Key in keyof Values]: Values[Key] extends string ? Key : never }[keyof Values] & string;

export interface Form<Values> {
  values: Values;
  /** Messages by dotted path, such as `players.2.guestName`. */
  errors: Record<string, string | undefined>;
  /** The failure to show beside the submit button, since the field at fault may be out of view. */
  error: string | null;
  submitting: boolean;
  set: (change: Partial<Values>) => void;
  /** Props for a `TextField`. */
  text: (name: TextKey<Values>) => { value: string; onChangeText: (text: string) => void; error: string | undefined };
  /** Resolves to whether it was saved. */
  submit: () => Promise<boolean>;
  hasUnsavedInput: () => boolean;
}

interface Failure {
  errors: Form<unknown>['errors'];
  error: string | null;
}

const NO_FAILURE: Failure = { errors: {}, error: null };

/** `players.2.guestName` reads as "Guest name". */
function describe(path: string, message: string): string {
  const name = path.split('.').findLast((part) => !/^\d*$/.test(part));
  if (!name) return message;
  const words = name.replace(/Id$/, '').replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`);
  return `${words.charAt(0).toUpperCase()}${words.slice(1)}: ${message}`;
}

function failureOf(problems: [path: string, message: string][]): Failure {
  const [first] = problems;
  // Reversed so that a field's first problem is the one kept.
  return { errors: Object.fromEntries([...problems].reverse()), error: first ? describe(...first) : null };
}

/** A form's values, checked with a core schema on submit. Nothing typed is lost when it fails. */
export function useForm<Values extends object, Output>(options: FormOptions<Values, Output>): Form<Values> {
  const { schema, initial, toInput, onSubmit } = options;
  const [values, setValues] = useState(initial);
  const [failure, setFailure] = useState(NO_FAILURE);
  const [submitting, setSubmitting] = useState(false);
  // A ref, because `onSubmit` may leave the screen before the next render.
  const progress = useRef({ edited: false, sending: false });

  const set = useCallback((change: Partial<Values>) => {
    progress.current.edited = true;
    setValues((current) => ({ ...current, ...change }));
    setFailure(({ errors }) => ({
      errors: Object.fromEntries(Object.entries(errors).filter(([path]) => !((path.split('.')[0] ?? '') in change))),
      error: null,
    }));
  }, []);

  async function submit(): Promise<boolean> {
    if (progress.current.sending) return false;
    const parsed = schema.safeParse(toInput ? toInput(values) : values);
    setFailure(failureOf(parsed.error?.issues.map((issue) => [issue.path.join('.'), issue.message]) ?? []));
    if (!parsed.success) return false;
    progress.current.sending = true;
    setSubmitting(true);
    try {
      await onSubmit(parsed.data);
      progress.current.edited = false;
      return true;
    } catch (error) {
      setFailure(
        error instanceof ApiError && error.field
          ? failureOf([[error.field, error.fieldMessage]])
          : { errors: {}, error: messageOf(error) },
      );
      return false;
    } finally {
      progress.current.sending = false;
      setSubmitting(false);
    }
  }

  return {
    values,
    ...failure,
    submitting,
    set,
    submit,
    hasUnsavedInput: useCallback(() => progress.current.edited && !progress.current.sending, []),
    text: (name) => ({
      value: values[name] as string,
      onChangeText: (text) => set({ [name]: text } as Partial<Values>),
      error: failure.errors[name],
    }),
  };
}
