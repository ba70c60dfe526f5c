import { resetConfirmRequestSchema, type ResetConfirmRequest } from '@glosa/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useTransition, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { FormScreen } from '../../components/FormScreen';
import { InlineError } from '../../components/InlineError';
import { useAppStores, useLocalization } from '../../hooks/contexts';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useShowError, useShowToast } from '../../hooks/useToast';
import type { SignedOutScreenProps } from '../../navigation/routes';
import { confirmPasswordReset, requestResetCode } from '../../services/account/authRequests';
import { PasswordField, ResetCodeField } from './authFields';
import { useSignedOutApi } from './useSignedOutApi';

function ResendCodeButton({ email }: { email: string }): ReactNode {
  const { getText, language } = useLocalization();
  const api = useSignedOutApi();
  const showToast = useShowToast();
  const showError = useShowError();
  const [isSending, startSending] = useTransition();

  async function resendCode(): Promise<void> {
    await requestResetCode(api, { email }, language);
    showToast({ message: getText('auth.reset.codeResent') });
  }

  return (
    <Button
      label={getText('auth.reset.resendCode')}
      variant="text"
      isCompact
      isBusy={isSending}
      onPress={() => startSending(() => resendCode().catch(showError))}
    />
  );
}

export function ResetConfirmScreen({ route }: SignedOutScreenProps<'ResetConfirm'>): ReactNode {
  const { email } = route.params;
  const { getText } = useLocalization();
  const { auth } = useAppStores();
  const api = useSignedOutApi();
  const form = useForm<ResetConfirmRequest>({
    resolver: zodResolver(resetConfirmRequestSchema),
    defaultValues: { email, code: '', password: '' },
  });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmission(form, async (values) => {
    await auth.getState().startSession(await confirmPasswordReset(api, values));
  });

  return (
    <FormScreen
      title={getText('auth.reset.title')}
      icon="mail-open-outline"
      heading={getText('auth.reset.confirmHeading')}
      message={getText('auth.reset.confirmMessage', { email })}
    >
      <FormProvider {...form}>
        <ResetCodeField />
        <PasswordField label={getText('auth.reset.newPassword')} isNew onSubmit={submitForm} />
      </FormProvider>
      {errorMessage !== undefined && <InlineError message={errorMessage} />}
      <Button label={getText('auth.reset.confirm')} isBusy={isSubmitting} onPress={submitForm} />
      <ResendCodeButton email={email} />
    </FormScreen>
  );
}
