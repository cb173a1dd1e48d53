import {
  MAX_DUTY_POSITION_LENGTH,
  MAX_MISSION_LENGTH,
  MAX_REMARKS_LENGTH,
  MAX_TAIL_LENGTH,
} from '@bladetime/core';
import {Column} from '@components/atoms/Stack';
import {RadioChips} from '@components/molecules/RadioChips';
import {TextField} from '@components/molecules/TextField';
import type {FlightFormControl} from '@hooks/flights/flightForm';
import type {RegisterAnchor} from '@hooks/flights/useFieldScroll';
import {useFlightSuggestions} from '@hooks/flights/useFlightSuggestions';
import {useFlightTextField} from '@hooks/flights/useFlightTextField';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ChoiceField} from './ChoiceField';
import {TagsField} from './TagsField';

const COMMON_DUTY_POSITION_COUNT = 5;

interface DetailFieldsProps {
  control: FlightFormControl;
  registerAnchor: RegisterAnchor;
}

export function DetailFields({control, registerAnchor}: DetailFieldsProps) {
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
        <RemarksField control={control} />
      </View>
    </Column>
  );
}

function TailField({
  control,
  recentTails,
}: {
  control: FlightFormControl;
  recentTails: readonly string[];
}) {
  const {t} = useTranslation();
  const textField = useFlightTextField(control, 'tail');
  return (
    <Column gap="xs">
      <TextField
        label={t('flights.tail.title')}
        placeholder={t('flights.editor.optional')}
        maxLength={MAX_TAIL_LENGTH}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
        {...textField}
      />
      {recentTails.length > 0 && (
        <RadioChips
          label={t('flights.tail.recent')}
          options={recentTails.map(tail => ({value: tail, label: tail}))}
          value={textField.value}
          onChange={textField.onChangeText}
        />
      )}
    </Column>
  );
}

function RemarksField({control}: {control: FlightFormControl}) {
  const {t} = useTranslation();
  const textField = useFlightTextField(control, 'remarks');
  return (
    <TextField
      label={t('flights.editor.remarks')}
      placeholder={t('flights.editor.optional')}
      hint={t('common.sensitiveTextReminder')}
      maxLength={MAX_REMARKS_LENGTH}
      multiline
      {...textField}
    />
  );
}
