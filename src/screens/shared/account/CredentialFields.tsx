import {faEnvelope} from '@fortawesome/free-solid-svg-icons/faEnvelope';
import {faKey} from '@fortawesome/free-solid-svg-icons/faKey';
import type {SignInMode, SignInValues} from '@hooks/account/useSignInForm';
import {ControlledTextField} from '@screens/shared/ControlledTextField';
import type {UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {PasswordField} from './PasswordField';

interface CredentialFieldsProps {
  mode: SignInMode;
  form: UseFormReturn<SignInValues>;
  onSubmit(): void;
}

export function CredentialFields({
  mode,
  form: {control, setFocus},
  onSubmit,
}: CredentialFieldsProps) {
  const {t} = useTranslation();
  const isRecovery = mode === 'recover';
  return (
    <>
      <ControlledTextField
        control={control}
        name="email"
        label={t('account.fields.email')}
        invalidMessage={t('account.fields.emailInvalid')}
        icon={faEnvelope}
        autoCapitalize="none"
        inputMode="email"
        autoComplete="email"
        textContentType="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() =>
          setFocus(isRecovery ? 'recoveryCode' : 'password')
        }
      />
      {isRecovery && (
        <ControlledTextField
          control={control}
          name="recoveryCode"
          label={t('account.fields.recoveryCode')}
          invalidMessage={t('account.fields.recoveryCodeMissing')}
          icon={faKey}
          autoCapitalize="characters"

          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('password')}
        />
      )}
      <PasswordField
        control={control}
        name="password"
        label={t(`account.fields.${isRecovery ? 'newPassword' : 'password'}`)}
        isNew={mode !== 'login'}
        onSubmitEditing={() => onSubmit()}
      />
    </>
  );
}
