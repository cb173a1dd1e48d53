import {Callout} from '@components/molecules/Callout';
import {ListCard} from '@components/molecules/ListCard';
import {ListRow} from '@components/molecules/ListRow';
import {SwitchRow} from '@components/molecules/SwitchRow';
import {Dialog} from '@components/organisms/Dialog';
import {faFileExport} from '@fortawesome/free-solid-svg-icons/faFileExport';
import {faMobileScreen} from '@fortawesome/free-solid-svg-icons/faMobileScreen';
import {faUserXmark} from '@fortawesome/free-solid-svg-icons/faUserXmark';
import {useDeleteAccount} from '@hooks/account/useDeleteAccount';
import {useBackupExport} from '@hooks/backup/useBackupExport';
import {PasswordField} from '@screens/shared/account/PasswordField';
import {SignedInScreen} from '@screens/shared/account/SignedInScreen';
import {SubmitButton} from '@screens/shared/account/SubmitButton';
import {useTranslation} from 'react-i18next';

export function DeleteAccountScreen() {
  const {t} = useTranslation();
  const backupExport = useBackupExport();
  const {
    form,
    submit,
    requestError,
    shouldKeepLogbook,
    setShouldKeepLogbook,
    isConfirming,
    requestConfirmation,
    cancelConfirmation,
  } = useDeleteAccount();
  const title = t('account.deleteAccount.title');
  const logbookOutcome = t(
    `account.deleteAccount.${shouldKeepLogbook ? 'logbookKept' : 'logbookErased'}`,
  );

  return (
    <SignedInScreen
      title={title}
      footer={
        <SubmitButton
          variant="danger"
          label={title}
          isBusy={submit.isBusy}
          onPress={requestConfirmation}
          error={requestError}
        />
      }>
      <Callout tone="red" message={t('account.deleteAccount.warning')} />
      <ListCard>
        <SwitchRow
          icon={faMobileScreen}
          title={t('account.deleteAccount.keepLogbook')}
          subtitle={
            shouldKeepLogbook
              ? logbookOutcome
              : t('account.deleteAccount.keepLogbookOff')
          }
          isOn={shouldKeepLogbook}
          isDisabled={submit.isBusy}
          onChange={setShouldKeepLogbook}
        />
        <ListRow
          icon={faFileExport}
          title={t('account.exportBackup')}
          disabled={backupExport.isBusy}
          onPress={backupExport.run}
        />
      </ListCard>
      <PasswordField
        control={form.control}
        name="password"
        label={t('account.fields.password')}
        onSubmitEditing={requestConfirmation}
      />
      <Dialog
        isVisible={isConfirming}
        tone="red"
        icon={faUserXmark}
        title={t('account.deleteAccount.confirmTitle')}
        message={t('account.deleteAccount.confirmMessage', {logbookOutcome})}
        actions={[
          {label: t('account.deleteAccount.confirm'), onPress: submit.run},
        ]}
        onCancel={cancelConfirmation}
      />
    </SignedInScreen>
  );
}
