import {getAirframeName, hasNewlyOrphanedOverride} from '@bladetime/core';
import {useShowToast} from '@components/organisms/Toast';
import {useAsyncAction} from '@hooks/useAsyncAction';
import {useDiscardGuard} from '@hooks/useDiscardGuard';
import {useProfile} from '@hooks/useProfile';
import {useRuntime} from '@hooks/useRuntime';
import {t} from '@i18n/i18n';
import {useStackNavigation} from '@navigation/navigationHooks';
import type {LiveRecords} from '@store/logbookState';
import {saveProfile} from '@store/profileActions';
import {useState} from 'react';
import {useProfileForm} from './useProfileForm';

function listAffectedRuleNames(
  {rules, airframeNames}: LiveRecords,
  oldMonth: number,
  newMonth: number,
): string[] {
  return rules
    .filter(rule => hasNewlyOrphanedOverride(rule, oldMonth, newMonth))
    .map(
      rule => `${getAirframeName(airframeNames, rule.airframeId)} ${rule.name}`,
    );
}

export function useProfileEditor() {
  const {logbook} = useRuntime();
  const navigation = useStackNavigation();
  const showToast = useShowToast();
  // The save extends the version that was opened, even if a pull replaces it meanwhile.
  const [openedProfile] = useState(useProfile());
  const {control, formState, handleSubmit} = useProfileForm(openedProfile);
  const discardGuard = useDiscardGuard(formState.isDirty);
  const [affectedRuleNames, setAffectedRuleNames] = useState<string[]>([]);

  const save = useAsyncAction(
    handleSubmit(async values => {
      await saveProfile(logbook, {...openedProfile, ...values});
      showToast(t('settings.profile.saved'));
      setAffectedRuleNames([]);
      discardGuard.allowLeaving();
      navigation.goBack();
    }),
  );

  const requestSave = handleSubmit(async ({periodStartMonth}) => {
    const names = listAffectedRuleNames(
      logbook.getState(),
      openedProfile.periodStartMonth,
      periodStartMonth,
    );
    if (names.length > 0) {
      setAffectedRuleNames(names);
    } else {
      await save.run();
    }
  });

  return {
    control,
    save,
    requestSave,
    /** Not empty while a change of the period start month awaits confirmation. */
    affectedRuleNames,
    cancelPeriodChange: () => setAffectedRuleNames([]),
    isPeriodChanged: Boolean(formState.dirtyFields.periodStartMonth),
    discardDialogProps: discardGuard.dialogProps,
  };
}
