import type {Membership} from '@bladetime/core';
import {Dialog} from '@components/organisms/Dialog';
import {useUnitChange} from '@hooks/unit/useUnitChange';
import {useStackNavigation} from '@navigation/navigationHooks';
import {UnitChangeDialog} from '@screens/shared/unit/UnitChangeDialog';
import {UnitChangeRow} from '@screens/shared/unit/UnitChangeRow';
import {useTranslation} from 'react-i18next';

export function LeaveUnitRow({membership}: {membership: Membership}) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const unitChange = useUnitChange(membership.unit);
  const {change, setChange} = unitChange;

  function openManageUnit() {
    setChange(null);
    navigation.navigate('ManageUnit');
  }

  return (
    <>
      <UnitChangeRow change={{kind: 'leave'}} onSelect={setChange} />
      {membership.isOwner ? (
        <Dialog
          isVisible={change !== null}
          title={t('unit.ownerLeaveTitle')}
          message={t('unit.errors.ownerCannotLeave')}
          actions={[{label: t('unit.manage.title'), onPress: openManageUnit}]}
          onCancel={() => setChange(null)}
        />
      ) : (
        <UnitChangeDialog {...unitChange} />
      )}
    </>
  );
}
