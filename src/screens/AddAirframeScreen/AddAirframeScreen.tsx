import {DiscardDialog} from '@components/organisms/DiscardDialog';
import {useAddAirframe} from '@hooks/setup/useAddAirframe';
import {AirframesStep} from '@screens/shared/setup/AirframesStep';
import {StarterRulesStep} from '@screens/shared/setup/StarterRulesStep';

export function AddAirframeScreen() {
  const {steps, airframeSelection, ruleSelection, save} = useAddAirframe();
  const progress = {stepIndex: steps.stepIndex, stepCount: 2};
  return (
    <>
      {steps.stepIndex === 0 ? (
        <AirframesStep
          progress={progress}
          selection={airframeSelection}
          onContinue={steps.openNextStep}
        />
      ) : (
        <StarterRulesStep
          progress={progress}
          selection={ruleSelection}
          save={save}
        />
      )}
      <DiscardDialog {...steps.discardDialogProps} />
    </>
  );
}
