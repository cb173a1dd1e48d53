import {Card} from '@components/atoms/Card';
import {Chip} from '@components/atoms/Chip';
import {Divider} from '@components/atoms/Divider';
import {FieldError} from '@components/atoms/FieldError';
import {Column} from '@components/atoms/Stack';
import {Text} from '@components/atoms/Text';
import {ChipGroup} from '@components/molecules/ChipGroup';
import {StatRow} from '@components/molecules/StatRow';
import type {ProfileControl} from '@hooks/settings/useProfileForm';
import {useToday} from '@hooks/useToday';
import {useHasLargeText} from '@theme/useHasLargeText';
import {useImperativeHandle, useRef} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {listMonthOptions, listPeriodStats} from './mappers';

interface PeriodStartFieldProps {
  control: ProfileControl;
  /** Called with the card's vertical offset when it is the first invalid field of a submit. */
  onReveal(offset: number): void;
}

export function PeriodStartField({control, onReveal}: PeriodStartFieldProps) {
  const {t} = useTranslation();
  const today = useToday();
  const cellStyle = useHasLargeText() ? styles.thirdCell : styles.quarterCell;
  const {field, fieldState} = useController({
    control,
    name: 'periodStartMonth',
  });
  const offsetRef = useRef(0);
  useImperativeHandle(field.ref, () => ({
    focus: () => onReveal(offsetRef.current),
  }));
  const label = t('settings.profile.periodStartMonth');

  return (
    <Card
      onLayout={event => {
        offsetRef.current = event.nativeEvent.layout.y;
      }}>
      <Column>
        <Text role="heading" variant="button">
          {label}
        </Text>
        <Text variant="caption" isSecondary>
          {t('settings.profile.periodHint')}
        </Text>
      </Column>
      {fieldState.invalid && (
        <FieldError message={t('settings.profile.periodError')} />
      )}
      <ChipGroup role="radiogroup" aria-label={label}>
        {listMonthOptions().map(({month, shortName, name}) => (
          <View key={month} style={cellStyle}>
            <Chip
              role="radio"
              label={shortName}
              accessibilityLabel={name}
              isSelected={month === field.value}
              onPress={() => field.onChange(month)}
            />
          </View>
        ))}
      </ChipGroup>
      {field.value !== null && (
        <>
          <Divider />
          <StatRow stats={listPeriodStats(field.value, today)} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  quarterCell: {flexGrow: 1, flexBasis: '20%'},
  thirdCell: {flexGrow: 1, flexBasis: '30%'},
});
