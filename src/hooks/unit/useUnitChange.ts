import type {Membership, RosterMember} from '@bladetime/core';
import {useShowToast} from '@components/organisms/Toast';
import {useAsyncAction} from '@hooks/useAsyncAction';
import {useRuntime} from '@hooks/useRuntime';
import {t} from '@i18n/i18n';
import {useStackNavigation} from '@navigation/navigationHooks';
import type {UnitActions} from '@sync/unit/UnitActions';
import {useState} from 'react';
import {describeUnitError} from './describeUnitError';
import {useMembership} from './useMembership';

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

/**
 * Holds a change to the user's unit until they confirm it. A failure leaves it open for a retry.
 * The caller must stay mounted when the membership ends: on iOS, a dialog that unmounts while it
 * is open can keep blocking the screen.
 */
export function useUnitChange() {
  const {unitActions} = useRuntime();
  const navigation = useStackNavigation();
  const showToast = useShowToast();
  const unit = useMembership()?.unit;
  const [change, setChange] = useState<UnitChange | null>(null);
  const [isDisbanded, setIsDisbanded] = useState(false);

  const confirmChange = useAsyncAction(async () => {
    if (unit && change) {
      await applyChange(unitActions, unit, change);
      setChange(null);
      setIsDisbanded(change.kind === 'disband');
      showToast(t(`unit.changes.${change.kind}.done`));
    }
  }, describeUnitError);

  function handleDialogHidden() {
    setChange(null);
    if (isDisbanded) {
      navigation.popTo('Tabs');
    }
  }

  return {
    unitName: unit?.name ?? '',
    change: unit ? change : null,
    setChange,
    confirmChange,
    handleDialogHidden,
  };
}
