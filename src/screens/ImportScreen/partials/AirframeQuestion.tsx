import {MAX_AIRFRAME_NAME_LENGTH} from '@bladetime/core';
import {Button} from '@components/atoms/Button';
import type {IconDefinition} from '@components/atoms/Icon';
import {OptionSheet} from '@components/organisms/OptionSheet';
import {useAirframeNameForm} from '@hooks/useAirframeNameForm';
import {ControlledTextField} from '@screens/shared/ControlledTextField';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {QuestionRow} from './QuestionRow';

interface AirframeQuestionProps {
  icon: IconDefinition;
  title: string;
  /** Offered above the field for another name. */
  airframeNames: readonly string[];
  value: string | undefined;
  onChange(name: string): void;
}

export function AirframeQuestion({
  icon,
  title,
  airframeNames,
  value,
  onChange,
}: AirframeQuestionProps) {
  const {t} = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const {control, handleSubmit, reset} = useAirframeNameForm();
  const typedName = useWatch({control, name: 'name'});
  const submitName = handleSubmit(({name}) => {
    onChange(name);
    setIsSheetVisible(false);
    reset();
  });

  return (
    <>
      <QuestionRow
        icon={icon}
        title={title}
        answer={value}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={title}
        options={airframeNames.map(name => ({value: name, label: name}))}
        value={value}
        onSelect={onChange}
        onClose={() => setIsSheetVisible(false)}>
        <ControlledTextField
          control={control}
          name="name"
          label={t(
            airframeNames.length > 0
              ? 'import.questions.otherAirframe'
              : 'common.airframe',
          )}
          placeholder={t('import.questions.airframePlaceholder')}
          invalidMessage={t('import.questions.airframeInvalid', {
            max: MAX_AIRFRAME_NAME_LENGTH,
          })}
          maxLength={MAX_AIRFRAME_NAME_LENGTH}
          autoCapitalize="characters"

          onSubmitEditing={() => submitName()}
        />
        <Button
          variant={typedName ? 'primary' : 'secondary'}
          label={t('import.questions.useAirframe')}
          onPress={submitName}
        />
      </OptionSheet>
    </>
  );
}
