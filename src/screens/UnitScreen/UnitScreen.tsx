import {useMembership} from '@hooks/unit/useMembership';
import {useUnitChange} from '@hooks/unit/useUnitChange';
import {UnitChangeDialog} from '@screens/shared/unit/UnitChangeDialog';
import {MembershipView} from './partials/MembershipView';
import {NoMembershipView} from './partials/NoMembershipView';

export function UnitScreen() {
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
        <NoMembershipView />
      )}
      <UnitChangeDialog {...unitChange} />
    </>
  );
}
