import {
  getTotalTenths,
  MAX_OPENING_TOTAL_TENTHS,
  toStoredValues,
  type OpeningTotalEntry,
  type TimeCategory,
} from '@bladetime/core';
import {FieldError} from '@components/atoms/FieldError';
import {Hours} from '@components/atoms/Hours';
import {Column, Row} from '@components/atoms/Stack';
import {Text} from '@components/atoms/Text';
import {Callout} from '@components/molecules/Callout';
import {Stepper} from '@components/molecules/Stepper';
import {SwitchRow} from '@components/molecules/SwitchRow';
import {useCoveredFlightCount} from '@hooks/planning/useCoveredFlightCount';
import type {OpeningTotalControl} from '@hooks/planning/useOpeningTotalEditor';
import {useToday} from '@hooks/useToday';
import {DateRow} from '@screens/shared/DateRow';
import {createThemedStyles} from '@theme/theme';
import {radius, spacing} from '@theme/tokens';
import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {formatCategoryLabel, formatDurationError} from '../mappers';

interface FieldProps {
  control: OpeningTotalControl;
}

export function AsOfDateField({
  control,
  airframeId,
}: FieldProps & {airframeId: string}) {
  const {t} = useTranslation();
  const today = useToday();
  const {field, fieldState} = useController({control, name: 'asOfDate'});
  const count = useCoveredFlightCount(airframeId, field.value);
  return (
    <Column gap="sm">
      <DateRow
        title={t('planning.totalEditor.asOfDate')}
        hint={t('planning.totalEditor.asOfHint')}
        value={field.value}
        maximumDate={today}
        onChange={field.onChange}
      />
      {fieldState.invalid && (
        <FieldError message={t('planning.totalEditor.errors.dateInFuture')} />
      )}
      {count > 0 && (
        <Callout message={t('planning.totalEditor.covered', {count})} />
      )}
    </Column>
  );
}

export function InstrumentSwitch({control}: FieldProps) {
  const {t} = useTranslation();
  const {field} = useController({
    control,
    name: 'isInstrumentAddedToDay',
    rules: {deps: 'durationTenths'},
  });
  return (
    <SwitchRow
      title={t('planning.totalEditor.addInstrument')}
      subtitle={t(
        `planning.totalEditor.addInstrument${field.value ? 'On' : 'Off'}`,
      )}
      isOn={field.value}
      onChange={field.onChange}
    />
  );
}

export function DurationField({
  control,
  category,
}: FieldProps & {category: TimeCategory}) {
  const {field, fieldState} = useController({
    control,
    name: `durationTenths.${category}`,
    // A change in one category can resolve the error of another.
    rules: {deps: 'durationTenths'},
  });
  return (
    <Stepper
      label={formatCategoryLabel(category)}
      format="hours"
      minWidthInDigits={7}
      max={MAX_OPENING_TOTAL_TENTHS}
      value={field.value}
      error={
        fieldState.error && formatDurationError(category, fieldState.error)
      }
      onChange={field.onChange}
    />
  );
}

export function LiveTotal({control}: FieldProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const tenths = useWatch({
    control,
    compute: (entry: OpeningTotalEntry) =>
      getTotalTenths(toStoredValues(entry).durationTenths),
  });
  return (
    <Row accessible gap="md" style={styles.total}>
      <Column isFlexible>
        <Text variant="labelBold" maxFontSizeMultiplier={1.3}>
          {t('planning.totalEditor.total')}
        </Text>
        <Text variant="footnote" isSecondary maxFontSizeMultiplier={1.3}>
          {t('planning.totalEditor.totalHint')}
        </Text>
      </Column>
      <Hours variant="figure" tenths={tenths} />
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  total: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.field,
    backgroundColor: colors.surfaceInset,
  },
}));
