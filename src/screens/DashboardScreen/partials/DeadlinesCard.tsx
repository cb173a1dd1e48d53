import type {CalendarDate, ReadinessItem} from '@bladetime/core';
import {Button} from '@components/atoms/Button';
import {Card} from '@components/atoms/Card';
import {Row} from '@components/atoms/Stack';
import {Text} from '@components/atoms/Text';
import {DividedList, ListCard} from '@components/molecules/ListCard';
import {ListRow} from '@components/molecules/ListRow';
import {faCalendarPlus} from '@fortawesome/free-solid-svg-icons/faCalendarPlus';
import {useOpenItem} from '@hooks/useOpenItem';
import {useStackNavigation} from '@navigation/navigationHooks';
import {ReadinessItemRow} from '@screens/shared/ReadinessItemRow';
import {spacing} from '@theme/tokens';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

interface DeadlinesCardProps {
  items: readonly ReadinessItem[];
  today: CalendarDate;
}

export function DeadlinesCard({items, today}: DeadlinesCardProps) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const openItem = useOpenItem();
  const openDeadlines = () => navigation.navigate('Deadlines');
  const deadlineItems = items.filter(({kind}) => kind === 'deadline');
  const title = t('planning.deadlines.title');

  if (deadlineItems.length === 0) {
    return (
      <ListCard>
        <ListRow
          icon={faCalendarPlus}
          title={t('planning.deadlines.promptTitle')}
          subtitle={t('planning.deadlines.promptMessage')}
          onPress={openDeadlines}
        />
      </ListCard>
    );
  }
  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <Row justify="space-between" isWrapping>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Button
          variant="link"
          label={t('planning.deadlines.manage')}
          accessibilityLabel={t('planning.deadlines.manageLabel')}
          onPress={openDeadlines}
        />
      </Row>
      <DividedList>
        {deadlineItems.map(item => (
          <ReadinessItemRow
            key={item.id}
            item={item}
            date={today}
            onPress={() => openItem(item)}
          />
        ))}
      </DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0, paddingTop: spacing.sm, paddingBottom: spacing.xs},
});
