import {
  formatDate,
  groupByKey,
  type Forecast,
  type ForecastEntry,
} from '@bladetime/core';
import {Card} from '@components/atoms/Card';
import {DateTile} from '@components/atoms/DateTile';
import {IconTile} from '@components/atoms/IconTile';
import {ListCard} from '@components/molecules/ListCard';
import {ListRow} from '@components/molecules/ListRow';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {faCalendarDays} from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import {faHelicopter} from '@fortawesome/free-solid-svg-icons/faHelicopter';
import {formatCompactDate} from '@screens/shared/dateMappers';
import {spacing} from '@theme/tokens';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {EntryRow} from './EntryRow';
import {TimelineNode} from './TimelineNode';

/** The due dates in order. Those above the resume date lapse. */
export function ForecastTimeline({forecast}: {forecast: Forecast}) {
  const {t} = useTranslation();
  const {today, resumeDate, endDate, entries, redItems} = forecast;
  if (entries.length === 0) {
    // A red item, listed separately, can still have a due date ahead.
    return redItems.length > 0 ? null : (
      <ListCard>
        <ListRow
          icon={faCalendarDays}
          title={t('planning.forecast.noEntriesTitle')}
          subtitle={t('planning.forecast.noEntriesMessage')}
        />
      </ListCard>
    );
  }

  const lapsedEntries = entries.filter(({status}) => status === 'red');
  const currentEntries = entries.filter(({status}) => status !== 'red');

  const renderNodes = (nodeEntries: ForecastEntry[]) =>
    [...groupByKey(nodeEntries, ({dueDate}) => dueDate)].map(
      ([date, dateEntries]) => (
        <TimelineNode
          key={date}
          isFirst={date === lapsedEntries[0]?.dueDate}
          isLast={date === currentEntries.at(-1)?.dueDate}
          marker={<DateTile date={date} caption="shortMonth" />}>
          {dateEntries.map(entry => (
            <EntryRow key={entry.item.id} entry={entry} today={today} />
          ))}
        </TimelineNode>
      ),
    );

  return (
    <>
      <SectionHeader
        title={t('planning.forecast.dueThrough', {date: formatDate(endDate)})}
        detail={t('planning.forecast.statusOn', {
          date: formatCompactDate(resumeDate, today),
        })}
      />
      <Card style={styles.card}>
        {renderNodes(lapsedEntries)}
        <TimelineNode
          marker={<IconTile icon={faHelicopter} />}
          isFirst={lapsedEntries.length === 0}
          isLast={currentEntries.length === 0}
          isHighlighted>
          <ListRow
            title={t('planning.forecast.resume')}
            subtitle={formatDate(resumeDate, 'fullWithWeekday')}
          />
        </TimelineNode>
        {renderNodes(currentEntries)}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({card: {gap: 0, padding: spacing.sm}});
