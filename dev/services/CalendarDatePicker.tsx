import {
  addCalendarDays,
  addCalendarMonths,
  countDaysBetween,
  formatDate,
  getMonthRange,
  toLocalDate,
} from '@bladetime/core';
import {IconButton} from '@components/atoms/IconButton';
import {Column, Row} from '@components/atoms/Stack';
import {Text} from '@components/atoms/Text';
import {Touchable} from '@components/atoms/Touchable';
import {Sheet} from '@components/organisms/Sheet';
import {faAnglesLeft} from '@fortawesome/free-solid-svg-icons/faAnglesLeft';
import {faAnglesRight} from '@fortawesome/free-solid-svg-icons/faAnglesRight';
import {faChevronLeft} from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import type {DatePickerProps} from '@services/types';
import {createThemedStyles} from '@theme/theme';
import {opacity, radius, size} from '@theme/tokens';
import {useState} from 'react';
import {View} from 'react-native';

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const CELL_WIDTH_PERCENT = 14.28;

/** Stands in for the platform's date picker. Each day is a button labelled "8 Jan 2027". */
export function CalendarDatePicker(props: DatePickerProps) {
  return (
    <Sheet
      isVisible={props.isVisible}
      title={props.title}
      onClose={props.onCancel}>
      <MonthGrid {...props} />
    </Sheet>
  );
}

function MonthGrid({
  value,
  minimumDate,
  maximumDate,
  onSelect,
}: DatePickerProps) {
  const styles = useStyles();
  const [month, setMonth] = useState(getMonthRange(value));
  const moveMonth = (monthCount: number) =>
    setMonth(getMonthRange(addCalendarMonths(month.start, monthCount)));
  const dates = Array.from(
    {length: countDaysBetween(month.start, month.end) + 1},
    (_, index) => addCalendarDays(month.start, index),
  );

  return (
    <>
      <Row gap="xs">
        <IconButton
          icon={faAnglesLeft}
          label="Previous year"
          onPress={() => moveMonth(-12)}
        />
        <IconButton
          icon={faChevronLeft}
          label="Previous month"
          onPress={() => moveMonth(-1)}
        />
        <Column isFlexible>
          <Text variant="button" isCentered>
            {formatDate(month.start, 'shortMonthYear')}
          </Text>
        </Column>
        <IconButton
          icon={faChevronRight}
          label="Next month"
          onPress={() => moveMonth(1)}
        />
        <IconButton
          icon={faAnglesRight}
          label="Next year"
          onPress={() => moveMonth(12)}
        />
      </Row>
      <Row isWrapping style={styles.grid}>
        {WEEKDAYS.map(weekday => (
          <View key={weekday} style={styles.cell}>
            <Text variant="footnote" isSecondary>
              {weekday}
            </Text>
          </View>
        ))}
        <View
          style={{
            width: `${toLocalDate(month.start).getDay() * CELL_WIDTH_PERCENT}%`,
          }}
        />
        {dates.map(date => {
          const isDisabled =
            date < (minimumDate ?? date) || date > (maximumDate ?? date);
          return (
            <Touchable
              key={date}
              aria-label={formatDate(date)}
              disabled={isDisabled}
              onPress={() => onSelect(date)}
              style={[
                styles.cell,
                date === value && styles.selected,
                isDisabled && styles.disabled,
              ]}>
              <Text
                variant="rowTitle"
                color={date === value ? 'onPrimary' : 'text'}>
                {formatDate(date, 'day')}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  grid: {height: 7 * size.touchTarget, alignContent: 'flex-start'},
  cell: {
    width: `${CELL_WIDTH_PERCENT}%`,
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
  },
  selected: {backgroundColor: colors.primary},
  disabled: {opacity: opacity.disabled},
}));
