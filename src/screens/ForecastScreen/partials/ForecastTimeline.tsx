import {
  formatDate,
  groupByKey,
  type Forecast,
  type ForecastEntry,
} from '@bladetime/core';
import {Card} from '@components/atoms/Card';
import {DateTile} from '@components/atoms/DateTile';
import {IconTile} from '@components/atoms/IconTile';
import {ListRow} from '@components/molecules/ListRow';
import {SectionHeader} from '@components/molecules/SectionHeader';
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
  const {today, resumeDate, endDate, entries} = forecast;

  const renderNodes = (nodeEntries: ForecastEntry[]) =>
    [...groupByKey(nodeEntries, ({dueDate}) => dueDate)].map(
      ([date, dateEntries]) => (
        <TimelineNode
          key={date}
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
        {renderNodes(entries.filter(({status}) => status === 'red'))}
        <TimelineNode marker={<IconTile icon={faHelicopter} />} isHighlighted>
          <ListRow
            title={t('planning.forecast.resume')}
            subtitle={formatDate(resumeDate, 'fullWithWeekday')}
          />
        </TimelineNode>
        {renderNodes(entries.filter(({status}) => status !== 'red'))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({card: {gap: 0, padding: spacing.sm}});
