import {
  MAX_DUTY_POSITION_LENGTH,
  MAX_MISSION_LENGTH,
  MAX_REMARKS_LENGTH,
  MAX_TAIL_LENGTH,
} from '@bladetime/core';
import {Column} from '@components/atoms/Stack';
import {RadioChips} from '@components/molecules/RadioChips';
import type {FlightFormControl} from '@hooks/flights/flightForm';
import type {RegisterAnchor} from '@hooks/flights/useFieldScroll';
import {useFlightSuggestions} from '@hooks/flights/useFlightSuggestions';
import {ControlledTextField} from '@screens/shared/ControlledTextField';
import {memo} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ChoiceField} from './ChoiceField';
import {TagsField} from './TagsField';

const COMMON_DUTY_POSITION_COUNT = 5;

interface DetailFieldsProps {
  control: FlightFormControl;
  registerAnchor: RegisterAnchor;
}

export const DetailFields = memo(function DetailFieldsView({
  control,
  registerAnchor,
}: DetailFieldsProps) {
  const {t} = useTranslation();
  const suggestions = useFlightSuggestions(
    useWatch({control, name: 'airframeId'}),
  );
  return (
    <Column gap="lg">
      <View {...registerAnchor('dutyPosition')}>
        <ChoiceField
          control={control}
          name="dutyPosition"
          options={suggestions.dutyPositions}
          collapsedOptionCount={COMMON_DUTY_POSITION_COUNT}
          maxLength={MAX_DUTY_POSITION_LENGTH}
          autoCapitalize="characters"
        />
      </View>
      <View {...registerAnchor('mission')}>
        <ChoiceField
          control={control}
          name="mission"
          options={suggestions.missions}
          maxLength={MAX_MISSION_LENGTH}
          autoCapitalize="sentences"
          autoFocus
        />
      </View>
      <View {...registerAnchor('tail')}>
        <TailField control={control} recentTails={suggestions.tails} />
      </View>
      <View {...registerAnchor('tags')}>
        <TagsField control={control} suggestedTags={suggestions.tags} />
      </View>
      <View {...registerAnchor('remarks')}>
        <ControlledTextField
          control={control}
          name="remarks"
          label={t('flights.editor.remarks')}
          placeholder={t('flights.editor.optional')}
          hint={t('common.sensitiveTextReminder')}
          invalidMessage={t('flights.errors.invalidText')}
          maxLength={MAX_REMARKS_LENGTH}
          multiline
          autoCorrect
          enterKeyHint="enter"
        />
      </View>
    </Column>
  );
});

function TailField({
  control,
  recentTails,
}: {
  control: FlightFormControl;
  recentTails: readonly string[];
}) {
  const {t} = useTranslation();
  const {field} = useController({control, name: 'tail'});
  return (
    <Column gap="xs">
      <ControlledTextField
        control={control}
        name="tail"
        label={t('flights.tail.title')}
        placeholder={t('flights.editor.optional')}
        maxLength={MAX_TAIL_LENGTH}
        autoCapitalize="characters"
        invalidMessage={t('flights.errors.invalidText')}
      />
      {recentTails.length > 0 && (
        <RadioChips
          label={t('flights.tail.recent')}
          options={recentTails.map(tail => ({value: tail, label: tail}))}
          value={field.value}
          onChange={field.onChange}
        />
      )}
    </Column>
  );
}
