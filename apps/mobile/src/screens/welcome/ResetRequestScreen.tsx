import { RESET_CODE_LENGTH, resetRequestSchema, type ResetRequest } from '@glosa/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { FormScreen } from '../../components/FormScreen';
import { InlineError } from '../../components/InlineError';
import { useLocalization } from '../../hooks/contexts';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import type { SignedOutScreenProps } from '../../navigation/routes';
import { requestResetCode } from '../../services/account/authRequests';
import { EmailField } from './authFields';
import { useSignedOutApi } from './useSignedOutApi';

export function ResetRequestScreen({ navigation, route }: SignedOutScreenProps<'ResetRequest'>): ReactNode {
  const { getText, language } = useLocalization();
  const api = useSignedOutApi();
  const form = useForm<ResetRequest>({
    resolver: zodResolver(resetRequestSchema),
    defaultValues: { email: route.params.email },
  });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmission(form, async (values) => {
    await requestResetCode(api, values, language);
    if (navigation.isFocused()) navigation.navigate('ResetConfirm', values);
  });

  return (
    <FormScreen
      title={getText('auth.reset.title')}
      icon="key-outline"
      heading={getText('auth.reset.requestHeading')}
      message={getText('auth.reset.requestMessage', { length: RESET_CODE_LENGTH })}
    >
      <FormProvider {...form}>
        <EmailField returnKeyType="send" onSubmitEditing={submitForm} />
      </FormProvider>
      {errorMessage !== undefined && <InlineError message={errorMessage} />}
      <Button label={getText('auth.reset.sendCode')} isBusy={isSubmitting} onPress={submitForm} />
    </FormScreen>
  );
}
