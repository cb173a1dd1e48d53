import type {Membership, RosterMember} from '@bladetime/core';
import {useShowToast} from '@components/organisms/Toast';
import {useAsyncAction} from '@hooks/useAsyncAction';
import {useRuntime} from '@hooks/useRuntime';
import {t} from '@i18n/i18n';
import {useStackNavigation} from '@navigation/navigationHooks';
import type {UnitActions} from '@sync/unit/UnitActions';
import {useState} from 'react';
import {describeUnitError} from './describeUnitError';

export type UnitChange =
  | {kind: 'leave' | 'replaceCode' | 'disband'; member?: undefined}
  | {kind: 'promote' | 'demote' | 'remove' | 'transfer'; member: RosterMember};

function applyChange(
  unitActions: UnitActions,
  unit: Membership['unit'],
  {kind, member}: UnitChange,
): Promise<void> {
  switch (kind) {
    case 'leave':
      return unitActions.leaveUnit();
    case 'replaceCode':
      return unitActions.replaceJoinCode(unit);
    case 'disband':
      return unitActions.disbandUnit(unit.id);
    case 'promote':
      return unitActions.setMemberRole(unit.id, member.userId, 'commander');
    case 'demote':
      return unitActions.setMemberRole(unit.id, member.userId, 'member');
    case 'remove':
      return unitActions.removeMember(unit.id, member.userId);
    case 'transfer':
      return unitActions.transferOwnership(unit.id, member.userId);
  }
}

/** Holds a change to `unit` until the user confirms it. A failure leaves it open for a retry. */
export function useUnitChange(unit: Membership['unit']) {
  const {unitActions} = useRuntime();
  const navigation = useStackNavigation();
  const showToast = useShowToast();
  const [change, setChange] = useState<UnitChange | null>(null);

  const confirmChange = useAsyncAction(async (confirmed: UnitChange) => {
    await applyChange(unitActions, unit, confirmed);
    setChange(null);
    showToast(t(`unit.changes.${confirmed.kind}.done`));
    if (confirmed.kind === 'disband') {
      navigation.popTo('Tabs');
    }
  }, describeUnitError);

  return {unitName: unit.name, change, setChange, confirmChange};
}
