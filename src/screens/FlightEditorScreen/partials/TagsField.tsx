import {
  getTagKey,
  hasTag,
  MAX_TAG_LENGTH,
  normalizeTags,
} from '@bladetime/core';
import {Chip} from '@components/atoms/Chip';
import {FieldError} from '@components/atoms/FieldError';
import {IconButton} from '@components/atoms/IconButton';
import {Column} from '@components/atoms/Stack';
import {ChipGroup} from '@components/molecules/ChipGroup';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {faTag} from '@fortawesome/free-solid-svg-icons/faTag';
import type {FlightFormControl} from '@hooks/flights/flightForm';
import {ControlledTextField} from '@screens/shared/ControlledTextField';
import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

interface TagsFieldProps {
  control: FlightFormControl;
  suggestedTags: readonly string[];
}

export function TagsField({control, suggestedTags}: TagsFieldProps) {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name: 'tags'});
  const pendingTagField = useController({control, name: 'pendingTag'}).field;
  const tags = field.value;
  // A tag that the flight was opened with keeps its chip when it is switched off.
  const [openedTags] = useState(tags);

  function toggleTag(tag: string) {
    field.onChange(
      hasTag(tags, tag)
        ? tags.filter(other => getTagKey(other) !== getTagKey(tag))
        : [...tags, tag],
    );
  }

  function addPendingTag() {
    field.onChange(normalizeTags([...tags, pendingTagField.value]));
    pendingTagField.onChange('');
  }

  return (
    <Column gap="xs">
      <SectionHeader title={t('flights.tags.title')} />
      <ChipGroup role="group" aria-label={t('flights.tags.title')}>
        {normalizeTags([...openedTags, ...suggestedTags, ...tags]).map(tag => (
          <Chip
            key={tag}
            role="checkbox"
            label={tag}
            isSelected={hasTag(tags, tag)}
            onPress={() => toggleTag(tag)}
          />
        ))}
      </ChipGroup>
      <FieldError message={fieldState.error?.message} />
      <ControlledTextField
        control={control}
        name="pendingTag"
        label={t('flights.tags.new')}
        placeholder={t('flights.tags.new')}
        isLabelHidden
        icon={faTag}
        invalidMessage={t('flights.errors.invalidText')}
        maxLength={MAX_TAG_LENGTH}
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={addPendingTag}
        trailing={
          <IconButton
            icon={faPlus}
            label={t('flights.tags.add')}
            color="link"
            isDisabled={pendingTagField.value.trim() === ''}
            onPress={addPendingTag}
          />
        }
      />
    </Column>
  );
}
