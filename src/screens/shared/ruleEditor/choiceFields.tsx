import {MAX_TAG_LENGTH, RULE_CATEGORIES} from '@bladetime/core';
import {Column} from '@components/atoms/Stack';
import {RadioChips} from '@components/molecules/RadioChips';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {SegmentedControl} from '@components/molecules/SegmentedControl';
import type {RuleControl} from '@hooks/minimums/useRuleEditor';
import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ControlledTextField} from '../ControlledTextField';
import {listKindOptions} from './mappers';

interface FieldProps {
  control: RuleControl;
}

export function KindField({control}: FieldProps) {
  const {t} = useTranslation();
  const {field} = useController({control, name: 'kind'});
  return (
    <SegmentedControl
      label={t('minimums.editor.kind')}
      options={listKindOptions()}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

export function CategoryField({control}: FieldProps) {
  const {t} = useTranslation();
  const {field} = useController({control, name: 'category'});
  const label = t('minimums.editor.category');
  return (
    <Column gap="xs">
      <SectionHeader title={label} />
      <RadioChips
        label={label}
        options={RULE_CATEGORIES.map(value => ({
          value,
          label: t(`common.categoryShort.${value}`),
        }))}
        value={field.value}
        onChange={field.onChange}
      />
    </Column>
  );
}

export function TagField({
  control,
  suggestedTags,
}: FieldProps & {suggestedTags: readonly string[]}) {
  const {t} = useTranslation();
  const {field} = useController({control, name: 'tag'});
  const [isCustom, setIsCustom] = useState(false);
  const label = t('minimums.editor.tag');

  function selectTag(tag: string | null) {
    setIsCustom(tag === null);
    field.onChange(tag ?? '');
  }

  return (
    <Column gap="xs">
      <SectionHeader title={label} />
      <RadioChips
        label={label}
        options={[
          {value: '', label: t('minimums.editor.anyTag')},
          ...suggestedTags.map(tag => ({value: tag, label: tag})),
          {value: null, label: t('minimums.editor.otherTag')},
        ]}
        value={isCustom ? null : field.value}
        onChange={selectTag}
      />
      {isCustom && (
        <ControlledTextField
          control={control}
          name="tag"
          label={t('minimums.editor.tagName')}
          invalidMessage={t('minimums.editor.tagError', {max: MAX_TAG_LENGTH})}
          maxLength={MAX_TAG_LENGTH}
          autoFocus
        />
      )}
    </Column>
  );
}
