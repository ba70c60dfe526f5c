import { useEffect, useState } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useLocalization } from './contexts';
import { getErrorMessageKey } from '../locales/getErrorMessageKey';
import type { MessageKey } from '../locales/messages';
import { logUnexpectedError } from '../services/logError';

interface FormSubmission {
  submitForm: () => void;
  isSubmitting: boolean;
  /** Why the last request failed, until the user edits a field or submits again. */
  errorMessage: string | undefined;
}

/** Validates `form` and passes its values to `sendValues`. */
export function useFormSubmission<Values extends FieldValues>(
  { control, handleSubmit, subscribe }: UseFormReturn<Values>,
  sendValues: (values: Values) => Promise<void>,
): FormSubmission {
  const { getText } = useLocalization();
  const { isSubmitting } = useFormState({ control });
  const [errorKey, setErrorKey] = useState<MessageKey>();

  useEffect(
    () => subscribe({ formState: { values: true }, callback: () => setErrorKey(undefined) }),
    [subscribe],
  );

  async function submitValues(values: Values): Promise<void> {
    setErrorKey(undefined);
    try {
      await sendValues(values);
    } catch (error) {
      logUnexpectedError(error);
      setErrorKey(getErrorMessageKey(error));
    }
  }

  return {
    submitForm() {
      if (!isSubmitting) void handleSubmit(submitValues)();
    },
    isSubmitting,
    errorMessage: errorKey && getText(errorKey),
  };
}
