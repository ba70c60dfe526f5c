import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { FormScreen } from '../../components/FormScreen';
import { InlineError } from '../../components/InlineError';
import { TextField } from '../../components/TextField';
import { useAppStores, useLocalization } from '../../hooks/contexts';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useShowToast } from '../../hooks/useToast';

/** The same in every interface language. */
const CONFIRMATION_WORD = 'DELETE';
const confirmationSchema = z.object({
  confirmation: z.string().refine((text) => text.trim() === CONFIRMATION_WORD),
});

export function DeleteAccountScreen(): ReactNode {
  const { getText } = useLocalization();
  const { auth } = useAppStores();
  const showToast = useShowToast();
  const form = useForm({ resolver: zodResolver(confirmationSchema), defaultValues: { confirmation: '' } });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmission(form, async () => {
    await auth.getState().deleteAccount();
    showToast({ message: getText('settings.deletion.done') });
  });

  return (
    <FormScreen
      title={getText('settings.deletion.title')}
      icon="trash-outline"
      heading={getText('settings.deletion.heading')}
      message={getText('settings.deletion.message')}
      isDestructive
    >
      <Controller
        control={form.control}
        name="confirmation"
        render={({ field }) => (
          <TextField
            label={getText('settings.deletion.prompt', { word: CONFIRMATION_WORD })}
            isLabelVisible
            value={field.value}
            onChangeText={field.onChange}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="done"
          />
        )}
      />
      {errorMessage !== undefined && <InlineError message={errorMessage} />}
      <Button
        label={getText('settings.deletion.title')}
        variant="danger"
        isDisabled={!form.formState.isValid}
        isBusy={isSubmitting}
        onPress={submitForm}
      />
    </FormScreen>
  );
}
