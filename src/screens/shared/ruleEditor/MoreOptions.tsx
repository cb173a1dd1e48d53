import {
  MAX_REQUIRED_AMOUNT,
  type AirframeNames,
  type RuleDraft,
} from '@bladetime/core';
import {Chip} from '@components/atoms/Chip';
import {Column} from '@components/atoms/Stack';
import {Text} from '@components/atoms/Text';
import {ChipGroup} from '@components/molecules/ChipGroup';
import type {Option} from '@components/molecules/option';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {faSliders} from '@fortawesome/free-solid-svg-icons/faSliders';
import type {RuleControl} from '@hooks/minimums/useRuleEditor';
import {toggleValue} from '@hooks/toggleValue';
import {useState} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {DisclosureRow} from '../DisclosureRow';
import {RuleStepper} from './RuleStepper';

const SIMULATOR_CREDIT_STEP_TENTHS = 5;

interface MoreOptionsProps {
  control: RuleControl;
  openedRule: RuleDraft;
  dutyPositions: readonly string[];
  airframeNames: AirframeNames;
}

/** Starts expanded when the rule uses one of its options. */
export function MoreOptions(props: MoreOptionsProps) {
  const {t} = useTranslation();
  const {dutyPositions, similarAirframeIds, simulatorCreditTenths} =
    props.openedRule;
  const [isExpanded, setIsExpanded] = useState(
    dutyPositions.length > 0 ||
      similarAirframeIds.length > 0 ||
      simulatorCreditTenths > 0,
  );
  return (
    <>
      <DisclosureRow
        icon={faSliders}
        title={t('minimums.editor.moreOptions')}
        subtitle={t('minimums.editor.moreOptionsHint')}
        isExpanded={isExpanded}
        onChange={setIsExpanded}
      />
      {isExpanded && <OptionFields {...props} />}
    </>
  );
}

function OptionFields({
  control,
  openedRule,
  dutyPositions,
  airframeNames,
}: MoreOptionsProps) {
  const {t} = useTranslation();
  const category = useWatch({control, name: 'category'});
  const airframeOptions = [...airframeNames]
    .filter(([id]) => id !== openedRule.airframeId)
    .map(([value, label]) => ({value, label}));
  return (
    <>
      <CheckboxChips
        control={control}
        name="dutyPositions"
        label={t('minimums.editor.dutyPositions')}
        options={dutyPositions.map(value => ({value, label: value}))}
      />
      {airframeOptions.length > 0 && (
        <CheckboxChips
          control={control}
          name="similarAirframeIds"
          label={t('minimums.editor.similarAirframes')}
          options={airframeOptions}
        />
      )}
      {category !== 'simulator' && (
        <RuleStepper
          control={control}
          name="simulatorCreditTenths"
          label={t('minimums.editor.simulatorCredit')}
          format="hours"
          min={0}
          max={MAX_REQUIRED_AMOUNT}
          step={SIMULATOR_CREDIT_STEP_TENTHS}>
          <Text variant="caption" isSecondary>
            {t('minimums.editor.simulatorCreditHint')}
          </Text>
        </RuleStepper>
      )}
    </>
  );
}

interface CheckboxChipsProps {
  control: RuleControl;
  name: 'dutyPositions' | 'similarAirframeIds';
  label: string;
  options: readonly Option<string>[];
}

function CheckboxChips({control, name, label, options}: CheckboxChipsProps) {
  const {field} = useController({control, name});
  return (
    <Column gap="xs">
      <SectionHeader title={label} />
      <ChipGroup role="group" aria-label={label}>
        {options.map(option => (
          <Chip
            key={option.value}
            role="checkbox"
            label={option.label}
            isSelected={field.value.includes(option.value)}
            onPress={() =>
              field.onChange(toggleValue(field.value, option.value))
            }
          />
        ))}
      </ChipGroup>
    </Column>
  );
}
