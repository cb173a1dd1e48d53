import {FLIGHT_ACTIVITY_CATEGORIES, type RuleDraft} from '@bladetime/core';
import {ListCard} from '@components/molecules/ListCard';
import {RadioChips} from '@components/molecules/RadioChips';
import {SegmentedControl} from '@components/molecules/SegmentedControl';
import type {StarterRuleSelection} from '@hooks/setup/useStarterRules';
import type {AsyncAction} from '@hooks/useAsyncAction';
import {useRecordModal} from '@hooks/useRecordModal';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {RuleEditorSheet} from '../ruleEditor/RuleEditorSheet';
import {StarterRuleRow} from './StarterRuleRow';
import {StepScreen, type StepProgress} from './StepScreen';

interface StarterRulesStepProps {
  progress?: StepProgress;
  selection: StarterRuleSelection;
  save: AsyncAction<[starterRules: readonly RuleDraft[]]>;
}

export function StarterRulesStep({
  progress,
  selection,
  save,
}: StarterRulesStepProps) {
  const {t} = useTranslation();
  const {groups, enabledRules} = selection;
  const [airframeId, setAirframeId] = useState(groups[0]?.airframeId);
  const editor = useRecordModal<RuleDraft>();
  const visibleGroup = groups.find(group => group.airframeId === airframeId);
  const airframeOptions = groups.map(group => ({
    value: group.airframeId,
    label: group.airframeName,
  }));

  return (
    <StepScreen
      progress={progress}
      title={t('onboarding.starterRules.title')}
      description={t('onboarding.starterRules.description', {
        count: groups.length,
      })}
      action={{
        label: t('onboarding.starterRules.confirm', {
          count: enabledRules.length,
        }),
        isBusy: save.isBusy,
        onPress: () => save.run(enabledRules),
      }}
      onSkip={() => save.run([])}>
      <RadioChips
        label={t('common.airframe')}
        options={airframeOptions}
        value={airframeId}
        onChange={setAirframeId}
      />
      {visibleGroup && (
        <>
          <SegmentedControl
            label={t('onboarding.starterRules.flightActivityCategory')}
            options={FLIGHT_ACTIVITY_CATEGORIES.map(category => ({
              value: category,
              label: t('onboarding.starterRules.categoryOption', {category}),
            }))}
            value={visibleGroup.flightActivityCategory}
            onChange={category =>
              selection.setCategory(visibleGroup.airframeId, category)
            }
          />
          <ListCard>
            {visibleGroup.starterRules.map(starterRule => (
              <StarterRuleRow
                key={starterRule.rule.id}
                starterRule={starterRule}
                onEdit={editor.open}
                onChange={selection.updateRule}
                onEnabledChange={selection.setRuleEnabled}
              />
            ))}
          </ListCard>
        </>
      )}
      {editor.record && (
        <RuleEditorSheet
          key={editor.key}
          isVisible={editor.isVisible}
          title={t('minimums.editor.editTitle')}
          saveLabel={t('common.done')}
          rule={editor.record}
          unsavedAirframes={airframeOptions}
          onSave={selection.updateRule}
          onClose={editor.close}
        />
      )}
    </StepScreen>
  );
}
