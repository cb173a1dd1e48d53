import {Dialog} from '@components/organisms/Dialog';
import {useStackNavigation} from '@navigation/navigationHooks';
import {UnitChangeRow} from '@screens/shared/unit/UnitChangeRow';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

/** An owner cannot leave, so this row explains what to do first. */
export function OwnerLeaveRow() {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  function openManageUnit() {
    setIsDialogVisible(false);
    navigation.navigate('ManageUnit');
  }

  return (
    <>
      <UnitChangeRow
        change={{kind: 'leave'}}
        onSelect={() => setIsDialogVisible(true)}
      />
      <Dialog
        isVisible={isDialogVisible}
        title={t('unit.ownerLeaveTitle')}
        message={t('unit.errors.ownerCannotLeave')}
        actions={[{label: t('unit.manage.title'), onPress: openManageUnit}]}
        onCancel={() => setIsDialogVisible(false)}
      />
    </>
  );
}
