import {
  DEFAULT_REPEAT_MONTHS,
  MAX_DEADLINE_AMBER_DAYS,
  MAX_REPEAT_MONTHS,
} from '@bladetime/core';
import {Text} from '@components/atoms/Text';
import {Stepper} from '@components/molecules/Stepper';
import {SwitchRow} from '@components/molecules/SwitchRow';
import type {DeadlineControl} from '@hooks/planning/useDeadlineEditor';
import {spacing} from '@theme/tokens';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {DateRow} from '../DateRow';

const AMBER_LIMITS = {min: 0, max: MAX_DEADLINE_AMBER_DAYS};
const REPEAT_LIMITS = {min: 1, max: MAX_REPEAT_MONTHS};

interface FieldProps {
  control: DeadlineControl;
}

export function DueDateField({control}: FieldProps) {
  const {t} = useTranslation();
  const {field} = useController({control, name: 'dueDate'});
  return (
    <View style={styles.dueDate}>
      <DateRow
        title={t('planning.deadlineEditor.dueDate')}
        hint={t('planning.deadlineEditor.dueDateHint')}
        value={field.value}
        onChange={field.onChange}
      />
    </View>
  );
}

export function AmberDaysField({control}: FieldProps) {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name: 'amberDays'});
  const rangeError = t('minimums.editor.rangeError', AMBER_LIMITS);
  return (
    <Stepper
      label={t('planning.deadlineEditor.amberDays')}
      format="integer"
      step={5}
      value={field.value}
      error={fieldState.invalid ? rangeError : null}
      onChange={field.onChange}
      {...AMBER_LIMITS}>
      <Text variant="caption" isSecondary>
        {t('planning.deadlineEditor.amberHint')}
      </Text>
    </Stepper>
  );
}

export function RepeatField({control}: FieldProps) {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name: 'repeatMonths'});
  const rangeError = t('minimums.editor.rangeError', REPEAT_LIMITS);
  return (
    <>
      <SwitchRow
        title={t('planning.deadlineEditor.repeats')}
        isOn={field.value !== null}
        onChange={isOn => field.onChange(isOn ? DEFAULT_REPEAT_MONTHS : null)}
      />
      {field.value !== null && (
        <Stepper
          label={t('planning.deadlineEditor.repeatMonths')}
          format="integer"
          value={field.value}
          error={fieldState.invalid ? rangeError : null}
          onChange={field.onChange}
          {...REPEAT_LIMITS}
        />
      )}
    </>
  );
}

export function PrivacyField({control}: FieldProps) {
  const {t} = useTranslation();
  const {field} = useController({control, name: 'isPrivate'});
  return (
    <SwitchRow
      title={t('planning.deadlineEditor.private')}
      subtitle={t(
        field.value
          ? 'planning.deadlineDetail.privateHint'
          : 'planning.deadlineEditor.sharedHint',
      )}
      isOn={field.value}
      onChange={field.onChange}
    />
  );
}

const styles = StyleSheet.create({dueDate: {paddingBottom: spacing.sm}});
