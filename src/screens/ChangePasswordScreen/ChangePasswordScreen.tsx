import {Button} from '@components/atoms/Button';
import {FieldError} from '@components/atoms/FieldError';
import {Callout} from '@components/molecules/Callout';
import {useChangePassword} from '@hooks/account/useChangePassword';
import {PasswordField} from '@screens/shared/account/PasswordField';
import {SignedInScreen} from '@screens/shared/account/SignedInScreen';
import {useTranslation} from 'react-i18next';

export function ChangePasswordScreen() {
  const {t} = useTranslation();
  const {form, submit, requestError} = useChangePassword();
  const title = t('account.changePassword.title');
  return (
    <SignedInScreen
      title={title}
      footer={
        <>
          <FieldError message={requestError} />
          <Button label={title} isBusy={submit.isBusy} onPress={submit.run} />
        </>
      }>
      <PasswordField
        control={form.control}
        name="password"
        label={t('account.fields.currentPassword')}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <PasswordField
        isNew
        control={form.control}
        name="newPassword"
        label={t('account.fields.newPassword')}
        onSubmitEditing={() => submit.run()}
      />
      <Callout message={t('account.changePassword.message')} />
    </SignedInScreen>
  );
}
