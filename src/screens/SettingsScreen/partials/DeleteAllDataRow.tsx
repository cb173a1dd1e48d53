import type {ButtonProps} from '@components/atoms/Button';
import {ListRow} from '@components/molecules/ListRow';
import {faTrash} from '@fortawesome/free-solid-svg-icons/faTrash';
import {useDeleteAllData} from '@hooks/account/useDeleteAllData';
import {useIsSignedIn} from '@hooks/sync/useSyncStore';
import {useStackNavigation} from '@navigation/navigationHooks';
import {EraseLogbookDialog} from '@screens/shared/account/EraseLogbookDialog';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

export function DeleteAllDataRow() {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const isSignedIn = useIsSignedIn();
  const deleteAllData = useDeleteAllData();
  const [isConfirming, setIsConfirming] = useState(false);

  const eraseAction: ButtonProps = {
    label: t('account.deleteAllData.confirm'),
    isBusy: deleteAllData.isBusy,
    onPress: deleteAllData.run,
  };
  const deleteAccountAction: ButtonProps = {
    label: t('account.deleteAllData.deleteAccountToo'),
    variant: 'dangerLink',
    onPress: () => {
      setIsConfirming(false);
      navigation.navigate('DeleteAccount', {shouldKeepLogbook: false});
    },
  };

  return (
    <>
      <ListRow
        isDestructive
        icon={faTrash}
        title={t('account.deleteAllData.action')}
        onPress={() => setIsConfirming(true)}
      />
      <EraseLogbookDialog
        isVisible={isConfirming}
        icon={faTrash}
        title={t('account.deleteAllData.title')}
        message={t(
          `account.deleteAllData.${isSignedIn ? 'signedIn' : 'signedOut'}Message`,
        )}
        actions={
          isSignedIn ? [eraseAction, deleteAccountAction] : [eraseAction]
        }
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
