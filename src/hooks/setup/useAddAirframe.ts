import type {RuleDraft} from '@bladetime/core';
import {useShowToast} from '@components/organisms/Toast';
import {useAsyncAction} from '@hooks/useAsyncAction';
import {useLogbook} from '@hooks/useLogbook';
import {useRuntime} from '@hooks/useRuntime';
import {t} from '@i18n/i18n';
import {addAirframes} from '@store/airframeActions';
import {useState} from 'react';
import {useAirframeSelection} from './useAirframeSelection';
import {useStarterRules} from './useStarterRules';
import {useStepNavigation} from './useStepNavigation';

export function useAddAirframe() {
  const {logbook} = useRuntime();
  const showToast = useShowToast();
  // Read once, or the save would change the offered rules while the screen closes.
  const [existingAirframes] = useState(useLogbook(state => state.airframes));
  const airframeSelection = useAirframeSelection(existingAirframes);
  const {names, primaryName, hasInput} = airframeSelection;
  const ruleSelection = useStarterRules(names, primaryName);
  const steps = useStepNavigation(hasInput);

  const save = useAsyncAction(async (starterRules: readonly RuleDraft[]) => {
    await addAirframes(logbook, {airframeNames: names, starterRules});
    showToast(t('settings.airframes.added', {names: names.join(', ')}));
    steps.closeScreen();
  });

  return {steps, airframeSelection, ruleSelection, save};
}
