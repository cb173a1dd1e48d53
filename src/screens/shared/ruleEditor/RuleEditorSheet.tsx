import {MAX_ITEM_NAME_LENGTH} from '@bladetime/core';
import {Button} from '@components/atoms/Button';
import type {Option} from '@components/molecules/option';
import {DiscardDialog} from '@components/organisms/DiscardDialog';
import {Sheet} from '@components/organisms/Sheet';
import {
  useRuleEditor,
  type RuleEditorOptions,
} from '@hooks/minimums/useRuleEditor';
import {useRuleSuggestions} from '@hooks/minimums/useRuleSuggestions';
import {useIsCompact} from '@theme/useIsCompact';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ControlledTextField} from '../ControlledTextField';
import {AmountFields} from './AmountFields';
import {CategoryField, KindField, TagField} from './choiceFields';
import {MoreOptions} from './MoreOptions';
import {RulePreview} from './RulePreview';

interface RuleEditorSheetProps extends RuleEditorOptions {
  isVisible: boolean;
  title: string;
  saveLabel: string;
  headerAction?: ReactNode;
  /** Airframes that are being added, and so are not in the logbook yet. */
  unsavedAirframes?: readonly Option<string>[];
}

export function RuleEditorSheet({
  isVisible,
  title,
  saveLabel,
  headerAction,
  unsavedAirframes = [],
  ...editorOptions
}: RuleEditorSheetProps) {
  const {rule} = editorOptions;
  const {t} = useTranslation();
  const isCompact = useIsCompact();
  const {control, save, changeUnit, discardGuard} =
    useRuleEditor(editorOptions);
  const {tags, dutyPositions, airframes} = useRuleSuggestions(rule);
  const airframeNames = new Map(
    [...airframes, ...unsavedAirframes].map(({value, label}) => [value, label]),
  );
  const preview = (
    <RulePreview
      control={control}
      openedRule={rule}
      airframeNames={airframeNames}
    />
  );

  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      subtitle={airframeNames.get(rule.airframeId)}
      headerAction={headerAction}
      onClose={discardGuard.requestClose}
      footer={
        <>
          {!isCompact && preview}
          <Button label={saveLabel} isBusy={save.isBusy} onPress={save.run} />
        </>
      }>
      <ControlledTextField
        control={control}
        name="name"
        label={t('minimums.editor.name')}
        placeholder={t('minimums.editor.namePlaceholder')}
        invalidMessage={t('minimums.editor.nameError')}
        maxLength={MAX_ITEM_NAME_LENGTH}
        autoCapitalize="sentences"
      />
      <KindField control={control} />
      <CategoryField control={control} />
      <AmountFields control={control} onUnitChange={changeUnit} />
      {isCompact && preview}
      <TagField control={control} suggestedTags={tags} />
      <MoreOptions
        control={control}
        openedRule={rule}
        dutyPositions={dutyPositions}
        airframeNames={airframeNames}
      />
      <DiscardDialog {...discardGuard.dialogProps} />
    </Sheet>
  );
}
