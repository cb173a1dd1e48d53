import type {RuleDraft} from '@bladetime/core';
import {useProfileForm} from '@hooks/settings/useProfileForm';
import {useAsyncAction} from '@hooks/useAsyncAction';
import {useRuntime} from '@hooks/useRuntime';
import {completeSetup} from '@store/profileActions';
import {useWatch} from 'react-hook-form';
import {useAirframeSelection} from './useAirframeSelection';
import {useStarterRules} from './useStarterRules';
import {useStepNavigation} from './useStepNavigation';

/** Holds the input of every step, so that going back loses none of it. */
export function useSetup() {
  const {logbook} = useRuntime();
  const {control, formState, handleSubmit} = useProfileForm();
  const role = useWatch({control, name: 'role'});
  const airframeSelection = useAirframeSelection([]);
  const {names, primaryName, hasInput} = airframeSelection;
  const ruleSelection = useStarterRules(names, primaryName);
  const steps = useStepNavigation(formState.isDirty || hasInput);

  const save = useAsyncAction((starterRules: readonly RuleDraft[]) =>
    handleSubmit(values =>
      completeSetup(logbook, values, {airframeNames: names, starterRules}),
    )(),
  );

  return {
    steps,
    profileControl: control,
    submitProfile: handleSubmit(steps.openNextStep),
    airframeSelection,
    canSkipAirframes: role === 'commander' && !hasInput,
    ruleSelection,
    save,
  };
}
