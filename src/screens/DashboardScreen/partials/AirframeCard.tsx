import type {AirframeGroup, CalendarDate} from '@bladetime/core';
import {Card} from '@components/atoms/Card';
import {IconTile} from '@components/atoms/IconTile';
import {Row} from '@components/atoms/Stack';
import {Text} from '@components/atoms/Text';
import {DividedList} from '@components/molecules/ListCard';
import {ListRow} from '@components/molecules/ListRow';
import {faListCheck} from '@fortawesome/free-solid-svg-icons/faListCheck';
import {useOpenItem} from '@hooks/useOpenItem';
import {useStackNavigation} from '@navigation/navigationHooks';
import {ReadinessItemRow} from '@screens/shared/ReadinessItemRow';
import {spacing} from '@theme/tokens';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {formatItemDescription, formatLastFlight} from '../mappers';

interface AirframeCardProps {
  group: AirframeGroup;
  today: CalendarDate;
}

export function AirframeCard({group, today}: AirframeCardProps) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const openItem = useOpenItem();
  const {airframeId, name, items} = group;
  return (
    <Card role="group" aria-label={name} style={styles.card}>
      <Row justify="space-between" isWrapping style={styles.header}>
        <Text role="heading" variant="heading" style={styles.title}>
          {name}
        </Text>
        <Text variant="caption" isSecondary>
          {formatLastFlight(group, today)}
        </Text>
      </Row>
      <DividedList>
        {items.map(item => (
          <ReadinessItemRow
            key={item.id}
            item={item}
            date={today}
            description={formatItemDescription(item, group, today)}
            onPress={() => openItem(item)}
          />
        ))}
        {items.length === 0 && (
          <ListRow
            leading={<IconTile icon={faListCheck} tone="neutral" />}
            title={t('currency.airframe.addMinimums')}
            subtitle={t('currency.airframe.notTracked')}
            onPress={() => navigation.navigate('Minimums', {airframeId})}
          />
        )}
      </DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.xs, paddingBottom: spacing.xs},
  header: {columnGap: spacing.md},
  title: {maxWidth: '100%'},
});
