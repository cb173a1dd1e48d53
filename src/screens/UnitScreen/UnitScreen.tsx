import {useMembership} from '@hooks/unit/useMembership';
import {useUnitChange} from '@hooks/unit/useUnitChange';
import {MembershipGate} from '@screens/shared/unit/MembershipGate';
import {UnitChangeDialog} from '@screens/shared/unit/UnitChangeDialog';
import {useTranslation} from 'react-i18next';
import {MembershipView} from './partials/MembershipView';
import {UnitEntryForm} from './partials/UnitEntryForm';

export function UnitScreen() {
  const {t} = useTranslation();
  const membership = useMembership();
  const unitChange = useUnitChange();
  return (
    <>
      {membership ? (
        <MembershipView
          membership={membership}
          onSelectChange={unitChange.setChange}
        />
      ) : (
        <MembershipGate title={t('unit.title')}>
          <UnitEntryForm />
        </MembershipGate>
      )}
      <UnitChangeDialog {...unitChange} />
    </>
  );
}
