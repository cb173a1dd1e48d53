import {addCalendarDays} from '@bladetime/core';
import {Chip} from '@components/atoms/Chip';
import {Column} from '@components/atoms/Stack';
import {faMoon} from '@fortawesome/free-solid-svg-icons/faMoon';
import type {FlightFormControl} from '@hooks/flights/flightForm';
import {useRuntime} from '@hooks/useRuntime';
import {useToday} from '@hooks/useToday';
import {DateChip} from '@screens/shared/DateChip';
import {useIsCompact} from '@theme/useIsCompact';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {formatFlightDate} from '../mappers';

/** A flight logged before this hour probably took off the day before. */
const NIGHT_END_HOUR = 5;

interface DateFieldProps {
  control: FlightFormControl;
  /** Adds a chip that switches between yesterday and today. */
  hasShortcut: boolean;
}

export function DateField({control, hasShortcut}: DateFieldProps) {
  const {t} = useTranslation();
  const {clock} = useRuntime().services;
  const {field} = useController({control, name: 'date'});
  const today = useToday();
  const yesterday = addCalendarDays(today, -1);
  const isYesterday = field.value === yesterday;
  // "Yesterday, 7 Jan" does not fit beside the total on a narrow phone.
  const isLabelTooLong = useIsCompact() && isYesterday;
  const isYesterdayLikely =
    field.value === today && clock.getNow().getHours() < NIGHT_END_HOUR;

  return (
    <Column align="flex-end">
      <DateChip
        title={t('flights.date.title')}
        label={
          isLabelTooLong ? undefined : formatFlightDate(field.value, today)
        }
        value={field.value}
        onChange={field.onChange}
      />
      {hasShortcut && (
        <Chip
          label={t(
            isYesterday ? 'flights.date.today' : 'flights.date.yesterday',
          )}
          icon={isYesterdayLikely ? faMoon : undefined}
          accessibilityHint={
            isYesterdayLikely ? t('flights.date.yesterdayHint') : undefined
          }
          isHighlighted={isYesterdayLikely}
          onPress={() => field.onChange(isYesterday ? today : yesterday)}
        />
      )}
    </Column>
  );
}
