import {
  getShortfall,
  type AirframeNames,
  type RuleDraft,
} from '@bladetime/core';
import {Callout} from '@components/molecules/Callout';
import type {RuleControl} from '@hooks/minimums/useRuleEditor';
import {useRulePreview} from '@hooks/minimums/useRulePreview';
import {useToday} from '@hooks/useToday';
import {useTranslation} from 'react-i18next';
import {describeRule} from '../ruleMappers';
import {getUnmetIcon} from '../statusMappers';
import {describeOutcome} from './mappers';

interface RulePreviewProps {
  control: RuleControl;
  openedRule: RuleDraft;
  airframeNames: AirframeNames;
}

/** Reads the edited rule back as a sentence, with the status that it would have. */
export function RulePreview({
  control,
  openedRule,
  airframeNames,
}: RulePreviewProps) {
  const {t} = useTranslation();
  const today = useToday();
  const preview = useRulePreview(control, openedRule);
  if (!preview) {
    return <Callout tone="neutral" message={t('minimums.editor.invalid')} />;
  }
  const {rule, result} = preview;
  const sentence = describeRule(rule, airframeNames);
  return result ? (
    <Callout
      tone={result.status}
      icon={getShortfall(result) > 0 ? getUnmetIcon(result.status) : undefined}
      message={`${sentence} ${describeOutcome(rule, result, today)}`}
    />
  ) : (
    <Callout message={sentence} />
  );
}
