import {Button} from '@components/atoms/Button';
import {ScreenHeader} from '@components/molecules/ScreenHeader';
import {ScrollScreen} from '@components/templates/ScrollScreen';
import {faRightLeft} from '@fortawesome/free-solid-svg-icons/faRightLeft';
import {
  useSignInForm,
  type SignInMode,
  type SignInValues,
} from '@hooks/account/useSignInForm';
import {useLogbook} from '@hooks/useLogbook';
import {useStackNavigation} from '@navigation/navigationHooks';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {CredentialFields} from './CredentialFields';
import {EraseLogbookDialog} from './EraseLogbookDialog';
import {FormIntro} from './FormIntro';
import {ServerField} from './ServerField';
import {SubmitButton} from './SubmitButton';

interface SignInFormProps {
  mode: SignInMode;
  initialValues?: Partial<SignInValues>;
  /** Shown above the fields. */
  modeControl?: ReactNode;
}

/** The screen that signs in, creates an account or resets a password. */
export function SignInForm({
  mode,
  initialValues,
  modeControl,
}: SignInFormProps) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const logbookEmail = useLogbook(state => state.account?.email);
  const {form, submit, requestError, isSwitchPending, cancelSwitch} =
    useSignInForm(mode, initialValues);
  const title = t(`account.form.${mode}.title`);

  function openForgotPassword() {
    const {email, serverUrl} = form.getValues();
    navigation.navigate('ForgotPassword', {email, serverUrl});
  }

  return (
    <ScrollScreen
      header={<ScreenHeader title={title} onBack={navigation.goBack} />}
      footer={
        <SubmitButton
          label={title}
          isBusy={submit.isBusy}
          onPress={submit.run}
          error={requestError}
        />
      }>
      <FormIntro
        heading={t(`account.form.${mode}.heading`)}
        message={t(`account.form.${mode}.message`)}
      />
      {modeControl}
      <CredentialFields mode={mode} form={form} onSubmit={submit.run} />
      {mode === 'login' && (
        <Button
          variant="link"
          label={t('account.form.forgotPassword')}
          onPress={openForgotPassword}
        />
      )}
      <ServerField control={form.control} />
      <EraseLogbookDialog
        isVisible={isSwitchPending}
        icon={faRightLeft}
        title={t('account.switch.title')}
        message={t('account.switch.message', {email: logbookEmail})}
        actions={[
          {
            label: t('account.switch.confirm'),
            onPress: () => submit.run({canEraseLogbook: true}),
          },
        ]}
        onCancel={cancelSwitch}
      />
    </ScrollScreen>
  );
}
