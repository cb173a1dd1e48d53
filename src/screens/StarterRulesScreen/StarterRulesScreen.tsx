import {DiscardDialog} from '@components/organisms/DiscardDialog';
import {useAddStarterRules} from '@hooks/setup/useAddStarterRules';
import {useRouteParams} from '@navigation/navigationHooks';
import {StarterRulesStep} from '@screens/shared/setup/StarterRulesStep';

/** Offers the starter rules for an airframe that was imported, or whose rules were skipped. */
export function StarterRulesScreen() {
  const {airframeId} = useRouteParams<'StarterRules'>();
  const {ruleSelection, save, discardDialogProps} =
    useAddStarterRules(airframeId);
  return (
    <>
      <StarterRulesStep selection={ruleSelection} save={save} />
      <DiscardDialog {...discardDialogProps} />
    </>
  );
}
