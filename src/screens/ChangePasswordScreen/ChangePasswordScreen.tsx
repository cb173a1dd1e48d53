import {useChangePassword} from '@hooks/account/useChangePassword';
import {FormIntro} from '@screens/shared/account/FormIntro';
import {PasswordField} from '@screens/shared/account/PasswordField';
import {SignedInScreen} from '@screens/shared/account/SignedInScreen';
import {SubmitButton} from '@screens/shared/account/SubmitButton';
import {useTranslation} from 'react-i18next';

export function ChangePasswordScreen() {
  const {t} = useTranslation();
  const {form, submit, requestError} = useChangePassword();
  const title = t('account.changePassword.title');
  return (
    <SignedInScreen
      title={title}
      footer={
        <SubmitButton
          label={title}
          isBusy={submit.isBusy}
          onPress={submit.run}
          error={requestError}
        />
      }>
      <FormIntro
        heading={t('account.changePassword.heading')}
        message={t('account.changePassword.message')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('account.fields.currentPassword')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <PasswordField
        isNew
        control={form.control}
        name="newPassword"
        label={t('account.fields.newPassword')}
        onSubmitEditing={() => submit.run()}
      />
    </SignedInScreen>
  );
}
