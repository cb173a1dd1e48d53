import type {CalendarDate, ForecastEntry} from '@bladetime/core';
import {useTranslation} from 'react-i18next';
import {formatEntryDescription} from '../mappers';
import {ForecastRow} from './ForecastRow';

interface EntryRowProps {
  entry: ForecastEntry;
  today: CalendarDate;
}

export function EntryRow({entry, today}: EntryRowProps) {
  const {t} = useTranslation();
  const {item, status} = entry;
  const label =
    status === 'red'
      ? t('planning.forecast.willLapse')
      : t(`common.status.${status}`);
  return (
    <ForecastRow
      item={item}
      title={item.name}
      description={formatEntryDescription(entry, today)}
      badge={{tone: status, label}}
    />
  );
}
