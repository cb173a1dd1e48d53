import {
  formatHours,
  MAX_FLIGHT_TENTHS,
  type TimeCategory,
} from '@bladetime/core';
import {Chip} from '@components/atoms/Chip';
import {Row} from '@components/atoms/Stack';
import {Stepper} from '@components/molecules/Stepper';
import {useIsCompact} from '@theme/useIsCompact';
import {useTranslation} from 'react-i18next';

/** In tenths. Pressing the selected value clears the row. */
const QUICK_VALUES = [5, 10, 15, 20, 25, 30];
const COMPACT_QUICK_VALUES = QUICK_VALUES.slice(0, -1);

interface DurationRowProps {
  category: TimeCategory;
  tenths: number;
  error: string | undefined;
  /** Shows the quick values. */
  isExpanded: boolean;
  onExpandedChange(isExpanded: boolean): void;
  onChange(tenths: number): void;
}

export function DurationRow({
  category,
  tenths,
  error,
  isExpanded,
  onExpandedChange,
  onChange,
}: DurationRowProps) {
  const {t} = useTranslation();
  const isCompact = useIsCompact();
  const label = t(`common.category.${category}`);
  const quickValues = isCompact ? COMPACT_QUICK_VALUES : QUICK_VALUES;
  const quickValuesLabel = t('flights.hours.quickValues', {category: label});
  return (
    <Stepper
      label={label}
      visibleLabel={isCompact ? t(`common.categoryShort.${category}`) : label}
      format="hours"
      value={tenths}
      max={MAX_FLIGHT_TENTHS}
      error={error}
      labelAction={{
        accessibilityLabel: quickValuesLabel,
        isExpanded,
        onPress: () => onExpandedChange(!isExpanded),
      }}
      onChange={onChange}>
      {isExpanded && (
        <Row
          role="radiogroup"
          aria-label={quickValuesLabel}
          gap="xs"
          isWrapping>
          {quickValues.map(value => (
            <Chip
              key={value}
              role="radio"
              label={formatHours(value)}
              isFlexible
              isSelected={value === tenths}
              onPress={() => onChange(value === tenths ? 0 : value)}
            />
          ))}
        </Row>
      )}
    </Stepper>
  );
}
