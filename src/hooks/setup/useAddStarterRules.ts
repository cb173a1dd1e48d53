import {getAirframeName, type RuleDraft} from '@bladetime/core';
import {useShowToast} from '@components/organisms/Toast';
import {useAsyncAction} from '@hooks/useAsyncAction';
import {useDiscardGuard} from '@hooks/useDiscardGuard';
import {useLogbook} from '@hooks/useLogbook';
import {useRuntime} from '@hooks/useRuntime';
import {t} from '@i18n/i18n';
import {useStackNavigation} from '@navigation/navigationHooks';
import {addAirframes} from '@store/airframeActions';
import {useStarterRules} from './useStarterRules';

export function useAddStarterRules(airframeId: string) {
  const {logbook} = useRuntime();
  const navigation = useStackNavigation();
  const showToast = useShowToast();
  const name = useLogbook(state =>
    getAirframeName(state.airframeNames, airframeId),
  );
  const primaryName = useLogbook(state => state.airframes[0]?.name);
  const ruleSelection = useStarterRules([name], primaryName);
  const discardGuard = useDiscardGuard(ruleSelection.hasEdits);

  const save = useAsyncAction(async (starterRules: readonly RuleDraft[]) => {
    if (starterRules.length > 0) {
      await addAirframes(logbook, {airframeNames: [name], starterRules});
      showToast(t('minimums.added', {count: starterRules.length}));
    }
    discardGuard.allowLeaving();
    navigation.goBack();
  });

  return {ruleSelection, save, discardDialogProps: discardGuard.dialogProps};
}
