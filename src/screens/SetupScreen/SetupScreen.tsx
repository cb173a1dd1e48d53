import {DiscardDialog} from '@components/organisms/DiscardDialog';
import {useSetup} from '@hooks/setup/useSetup';
import {AirframesStep} from '@screens/shared/setup/AirframesStep';
import {StarterRulesStep} from '@screens/shared/setup/StarterRulesStep';
import {ProfileStep} from './partials/ProfileStep';

export function SetupScreen() {
  const setup = useSetup();
  const {stepIndex, openNextStep, discardDialogProps} = setup.steps;
  const progress = {stepIndex, stepCount: 3};
  return (
    <>
      {stepIndex === 0 && (
        <ProfileStep
          progress={progress}
          control={setup.profileControl}
          onContinue={setup.submitProfile}
        />
      )}
      {stepIndex === 1 && (
        <AirframesStep
          progress={progress}
          selection={setup.airframeSelection}
          onContinue={openNextStep}
          onSkip={setup.canSkipAirframes ? () => setup.save.run([]) : undefined}
        />
      )}
      {stepIndex === 2 && (
        <StarterRulesStep
          progress={progress}
          selection={setup.ruleSelection}
          save={setup.save}
        />
      )}
      <DiscardDialog {...discardDialogProps} />
    </>
  );
}
