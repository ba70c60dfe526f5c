import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH, RESET_CODE_LENGTH } from '@glosa/domain';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { IconButton } from '../../components/IconButton';
import { TextField, type TextFieldProps } from '../../components/TextField';
import { useLocalization } from '../../hooks/contexts';

type FieldName = 'email' | 'password' | 'code';

interface AuthFieldProps extends TextFieldProps {
  name: FieldName;
  /** Explains why the form's schema refused `value`. */
  getErrorMessage: (value: string) => string;
  normalizeInput?: (text: string) => string;
}

/** A field of the form that the enclosing `FormProvider` holds. */
function AuthField({ name, getErrorMessage, normalizeInput, ...textFieldProps }: AuthFieldProps): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController<Record<FieldName, string>>({ name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={(text) => onChange(normalizeInput?.(text) ?? text)}
      onBlur={onBlur}
      errorMessage={fieldState.invalid ? getErrorMessage(value) : undefined}
      autoCapitalize="none"
      autoCorrect={false}
      submitBehavior="submit"
      {...textFieldProps}
    />
  );
}

export function EmailField(props: Pick<TextFieldProps, 'returnKeyType' | 'onSubmitEditing'>): ReactNode {
  const { getText } = useLocalization();
  return (
    <AuthField
      name="email"
      label={getText('auth.email')}
      getErrorMessage={() => getText('auth.errors.invalidEmail')}
      icon="mail-outline"
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      {...props}
    />
  );
}

export function PasswordField({
  label,
  isNew,
  onSubmit,
}: {
  label: string;
  isNew: boolean;
  onSubmit: () => void;
}): ReactNode {
  const { getText } = useLocalization();
  const [isRevealed, setIsRevealed] = useState(false);

  function getErrorMessage(password: string): string {
    if (password.length > MAX_PASSWORD_LENGTH) {
      return getText('auth.errors.passwordTooLong', { length: MAX_PASSWORD_LENGTH });
    }
    return isNew
      ? getText('auth.errors.passwordTooShort', { length: MIN_PASSWORD_LENGTH })
      : getText('auth.errors.passwordMissing');
  }

  return (
    <AuthField
      name="password"
      label={label}
      placeholder={isNew ? getText('auth.passwordHint', { length: MIN_PASSWORD_LENGTH }) : label}
      getErrorMessage={getErrorMessage}
      icon="lock-closed-outline"
      secureTextEntry={!isRevealed}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      returnKeyType="go"
      onSubmitEditing={onSubmit}
      accessory={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          iconSize={20}
          color="textMuted"
          label={getText(isRevealed ? 'auth.hidePassword' : 'auth.showPassword')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
    />
  );
}

export function ResetCodeField(): ReactNode {
  const { getText } = useLocalization();
  return (
    <AuthField
      name="code"
      label={getText('auth.reset.code', { length: RESET_CODE_LENGTH })}
      getErrorMessage={() => getText('auth.errors.incompleteCode', { length: RESET_CODE_LENGTH })}
      // A code pasted from an e-mail can include spaces or a full stop.
      normalizeInput={(text) => text.replace(/\D/g, '').slice(0, RESET_CODE_LENGTH)}
      icon="keypad-outline"
      inputMode="numeric"
      autoComplete="one-time-code"
    />
  );
}
