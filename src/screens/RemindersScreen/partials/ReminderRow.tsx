import {countDaysBetween, formatDate, type Reminder} from '@bladetime/core';
import {DateTile} from '@components/atoms/DateTile';
import {Column, Row} from '@components/atoms/Stack';
import {ListRow} from '@components/molecules/ListRow';
import {useOpenItem} from '@hooks/useOpenItem';
import {formatItemName} from '@screens/shared/statusMappers';
import {spacing} from '@theme/tokens';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

export function ReminderRow({reminder}: {reminder: Reminder}) {
  const {t} = useTranslation();
  const openItem = useOpenItem();
  return (
    <Row gap="md" align="flex-start" style={styles.row}>
      <View accessible style={styles.date}>
        <DateTile date={reminder.date} caption="shortMonth" />
      </View>
      <Column isFlexible>
        {reminder.dueItems.map(({item, dueDate}) => (
          <ListRow
            key={item.id}
            title={formatItemName(item)}
            subtitle={t('planning.reminders.notice', {
              count: countDaysBetween(reminder.date, dueDate),
              date: formatDate(dueDate),
            })}
            onPress={() => openItem(item)}
          />
        ))}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: spacing.xs},
  date: {paddingVertical: spacing.sm - 2},
});
