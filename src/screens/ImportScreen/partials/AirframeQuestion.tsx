import {
  airframeNameSchema,
  formatAirframeName,
  MAX_AIRFRAME_NAME_LENGTH,
} from '@bladetime/core';
import {Button} from '@components/atoms/Button';
import type {IconDefinition} from '@components/atoms/Icon';
import {TextField} from '@components/molecules/TextField';
import {OptionSheet} from '@components/organisms/OptionSheet';
import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {QuestionRow} from './QuestionRow';

const formSchema = z.object({name: z.string().trim().pipe(airframeNameSchema)});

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
  const [isOpen, setIsOpen] = useState(false);
  const {control, handleSubmit, reset} = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {name: ''},
  });
  const {field, fieldState} = useController({control, name: 'name'});
  const submitName = handleSubmit(({name}) => {
    onChange(formatAirframeName(name));
    setIsOpen(false);
    reset();
  });

  return (
    <>
      <QuestionRow
        icon={icon}
        title={title}
        answer={value}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        title={title}
        options={airframeNames.map(name => ({value: name, label: name}))}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}>
        <TextField
          label={t(
            airframeNames.length > 0
              ? 'import.questions.otherAirframe'
              : 'common.airframe',
          )}
          placeholder={t('import.questions.airframePlaceholder')}
          value={field.value}
          error={
            fieldState.error &&
            t('import.questions.airframeInvalid', {
              max: MAX_AIRFRAME_NAME_LENGTH,
            })
          }
          maxLength={MAX_AIRFRAME_NAME_LENGTH}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
          onChangeText={field.onChange}
          onSubmitEditing={() => submitName()}
        />
        <Button
          variant={field.value ? 'primary' : 'secondary'}
          label={t('import.questions.useAirframe')}
          onPress={submitName}
        />
      </OptionSheet>
    </>
  );
}
