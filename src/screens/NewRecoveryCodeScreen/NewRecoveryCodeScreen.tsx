import {useNewRecoveryCode} from '@hooks/account/useNewRecoveryCode';
import {FormIntro} from '@screens/shared/account/FormIntro';
import {PasswordField} from '@screens/shared/account/PasswordField';
import {SignedInScreen} from '@screens/shared/account/SignedInScreen';
import {SubmitButton} from '@screens/shared/account/SubmitButton';
import {useTranslation} from 'react-i18next';

export function NewRecoveryCodeScreen() {
  const {t} = useTranslation();
  const {form, submit, requestError} = useNewRecoveryCode();
  return (
    <SignedInScreen
      title={t('account.newRecoveryCode.title')}
      footer={
        <SubmitButton
          label={t('account.newRecoveryCode.submit')}
          isBusy={submit.isBusy}
          onPress={submit.run}
          error={requestError}
        />
      }>
      <FormIntro
        heading={t('account.newRecoveryCode.heading')}
        message={t('account.newRecoveryCode.message')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('account.fields.password')}
        onSubmitEditing={() => submit.run()}
      />
    </SignedInScreen>
  );
}
