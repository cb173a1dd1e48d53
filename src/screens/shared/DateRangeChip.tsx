import {getMonthRange, type DateRange} from '@bladetime/core';
import {Button} from '@components/atoms/Button';
import {Chip} from '@components/atoms/Chip';
import {Column, Row} from '@components/atoms/Stack';
import {Text} from '@components/atoms/Text';
import {OptionSheet} from '@components/organisms/OptionSheet';
import {faCalendar} from '@fortawesome/free-solid-svg-icons/faCalendar';
import {useProfile} from '@hooks/useProfile';
import {useToday} from '@hooks/useToday';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {DateChip} from './DateChip';
import {
  buildDateRangeOptions,
  formatDateRange,
  moveRangeBound,
} from './dateRangeMappers';

interface DateRangeChipProps {
  /** null is all dates. */
  value: DateRange | null;
  /** Highlights the chip, for a filter that is in effect. */
  isActive?: boolean;
  onChange(range: DateRange | null): void;
}

/** A chip that opens a sheet of preset and custom date ranges. */
export function DateRangeChip({value, isActive, onChange}: DateRangeChipProps) {
  const {t} = useTranslation();
  const today = useToday();
  const {periodStartMonth} = useProfile();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const options = useMemo(
    () => buildDateRangeOptions(today, periodStartMonth),
    [today, periodStartMonth],
  );
  const selectedOption = options.find(
    option =>
      option.value?.start === value?.start && option.value?.end === value?.end,
  );
  const title = t('common.dateRange.title');
  const label = formatDateRange(value);

  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={`${title}: ${label}`}
        icon={faCalendar}
        isDropdown
        isSelected={isActive}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={title}
        options={options}
        value={selectedOption?.value}
        onSelect={onChange}
        onClose={() => setIsSheetVisible(false)}>
        <CustomRangeForm
          initialRange={
            value ?? {start: getMonthRange(today).start, end: today}
          }
          onApply={range => {
            onChange(range);
            setIsSheetVisible(false);
          }}
        />
      </OptionSheet>
    </>
  );
}

function CustomRangeForm({
  initialRange,
  onApply,
}: {
  initialRange: DateRange;
  onApply(range: DateRange): void;
}) {
  const {t} = useTranslation();
  const [range, setRange] = useState(initialRange);
  return (
    <Column gap="sm">
      <Text role="heading" variant="overline" isSecondary>
        {t('common.dateRange.custom')}
      </Text>
      <Column>
        {(['start', 'end'] as const).map(bound => (
          <Row key={bound} justify="space-between" isWrapping>
            <Text variant="rowTitle">{t(`common.dateRange.${bound}`)}</Text>
            <DateChip
              title={t(`common.dateRange.${bound}`)}
              value={range[bound]}
              onChange={date => setRange(moveRangeBound(range, bound, date))}
            />
          </Row>
        ))}
      </Column>
      <Button
        variant="secondary"
        label={t('common.dateRange.apply')}
        onPress={() => onApply(range)}
      />
    </Column>
  );
}
