import { newCredentialsSchema, signInRequestSchema, type SignInRequest } from '@glosa/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { InlineError } from '../../components/InlineError';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useAppStores, useLocalization } from '../../hooks/contexts';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { requestSignIn, requestSignUp } from '../../services/account/authRequests';
import { EmailField, PasswordField } from './authFields';
import { useSignedOutApi } from './useSignedOutApi';

interface CredentialsFormProps {
  initialEmail: string;
  onResetPassword: (email: string) => void;
}

export function CredentialsForm({ initialEmail, onResetPassword }: CredentialsFormProps): ReactNode {
  const { getText, language } = useLocalization();
  const { auth } = useAppStores();
  const [isSignUp, setIsSignUp] = useState(false);
  const api = useSignedOutApi();
  const form = useForm<SignInRequest>({
    resolver: zodResolver(isSignUp ? newCredentialsSchema : signInRequestSchema),
    defaultValues: { email: initialEmail, password: '' },
  });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmission(form, async (values) => {
    const credentials = await (isSignUp ? requestSignUp(api, values, language) : requestSignIn(api, values));
    await auth.getState().startSession(credentials);
  });

  return (
    <FormProvider {...form}>
      <SegmentedControl
        options={[
          { value: false, label: getText('auth.signIn') },
          { value: true, label: getText('auth.signUp') },
        ]}
        value={isSignUp}
        onChange={(value) => {
          setIsSignUp(value);
          // Clears the errors and keeps the typed text.
          form.reset(form.getValues());
        }}
      />
      <EmailField returnKeyType="next" onSubmitEditing={() => form.setFocus('password')} />
      <PasswordField label={getText('auth.password')} isNew={isSignUp} onSubmit={submitForm} />
      {errorMessage !== undefined && <InlineError message={errorMessage} />}
      <Button
        label={getText(isSignUp ? 'auth.signUp' : 'auth.signIn')}
        isBusy={isSubmitting}
        onPress={submitForm}
      />
      <Button
        label={getText('auth.reset.title')}
        variant="text"
        isCompact
        onPress={() => onResetPassword(form.getValues('email'))}
      />
    </FormProvider>
  );
}
