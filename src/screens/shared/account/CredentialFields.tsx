import {faEnvelope} from '@fortawesome/free-solid-svg-icons/faEnvelope';
import {faKey} from '@fortawesome/free-solid-svg-icons/faKey';
import type {SignInMode, SignInValues} from '@hooks/account/useSignInForm';
import type {UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AccountField} from './AccountField';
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
      <AccountField
        control={control}
        name="email"
        label={t('account.fields.email')}
        invalidMessage={t('account.fields.emailInvalid')}
        icon={faEnvelope}
        inputMode="email"
        autoComplete="email"
        textContentType="username"
        returnKeyType="next"
        onSubmitEditing={() =>
          setFocus(isRecovery ? 'recoveryCode' : 'password')
        }
      />
      {isRecovery && (
        <AccountField
          control={control}
          name="recoveryCode"
          label={t('account.fields.recoveryCode')}
          invalidMessage={t('account.fields.recoveryCodeMissing')}
          icon={faKey}
          autoCapitalize="characters"
          autoComplete="off"
          returnKeyType="next"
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
