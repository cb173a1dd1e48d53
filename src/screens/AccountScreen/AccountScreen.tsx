import {ListCard} from '@components/molecules/ListCard';
import {ListRow} from '@components/molecules/ListRow';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {Dialog} from '@components/organisms/Dialog';
import {faKey} from '@fortawesome/free-solid-svg-icons/faKey';
import {faLock} from '@fortawesome/free-solid-svg-icons/faLock';
import {faRightFromBracket} from '@fortawesome/free-solid-svg-icons/faRightFromBracket';
import {faServer} from '@fortawesome/free-solid-svg-icons/faServer';
import {faUserXmark} from '@fortawesome/free-solid-svg-icons/faUserXmark';
import {useSignOut} from '@hooks/account/useSignOut';
import {useLogbook} from '@hooks/useLogbook';
import {useStackNavigation} from '@navigation/navigationHooks';
import {AccountSummaryCard} from '@screens/shared/account/AccountSummaryCard';
import {SignedInScreen} from '@screens/shared/account/SignedInScreen';
import {UnsyncedWarning} from '@screens/shared/account/UnsyncedWarning';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

export function AccountScreen() {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const serverUrl = useLogbook(state => state.account?.serverUrl);
  const signOut = useSignOut();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  async function confirmSignOut() {
    setIsConfirmingSignOut(false);
    if (await signOut.run()) {
      navigation.popTo('Tabs', {screen: 'Settings'});
    }
  }

  return (
    <SignedInScreen title={t('account.title')}>
      <AccountSummaryCard />
      <SectionHeader title={t('account.security')} />
      <ListCard>
        <ListRow
          icon={faLock}
          title={t('account.changePassword.title')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <ListRow
          icon={faKey}
          title={t('account.newRecoveryCode.title')}
          onPress={() => navigation.navigate('NewRecoveryCode')}
        />
        <ListRow
          icon={faServer}
          title={t('account.fields.server')}
          subtitle={serverUrl}
        />
        <ListRow
          icon={faRightFromBracket}
          title={t('account.signOut.action')}
          subtitle={t('account.signOut.subtitle')}
          onPress={() => setIsConfirmingSignOut(true)}
        />
      </ListCard>
      <ListCard>
        <ListRow
          isDestructive
          icon={faUserXmark}
          title={t('account.deleteAccount.title')}
          subtitle={t('account.deleteAccount.subtitle')}
          onPress={() =>
            navigation.navigate('DeleteAccount', {shouldKeepLogbook: true})
          }
        />
      </ListCard>
      <Dialog
        isVisible={isConfirmingSignOut}
        icon={faRightFromBracket}
        title={t('account.signOut.title')}
        message={t('account.signOut.message')}
        actions={[
          {label: t('account.signOut.action'), onPress: confirmSignOut},
        ]}
        onCancel={() => setIsConfirmingSignOut(false)}>
        <UnsyncedWarning />
      </Dialog>
    </SignedInScreen>
  );
}
