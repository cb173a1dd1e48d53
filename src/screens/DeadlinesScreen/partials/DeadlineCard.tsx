import type {Deadline} from '@bladetime/core';
import {Chip} from '@components/atoms/Chip';
import {Row} from '@components/atoms/Stack';
import {Text} from '@components/atoms/Text';
import {ListCard} from '@components/molecules/ListCard';
import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import type {DeadlineEntry} from '@hooks/planning/useDeadlineEntries';
import {useOpenItem} from '@hooks/useOpenItem';
import {useToday} from '@hooks/useToday';
import {formatRepeatInterval} from '@screens/shared/deadlines/mappers';
import {ReadinessItemRow} from '@screens/shared/ReadinessItemRow';
import {joinTextParts} from '@screens/shared/textMappers';
import {spacing} from '@theme/tokens';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';

const MIN_DETAILS_WIDTH = 100;

interface DeadlineCardProps {
  entry: DeadlineEntry;
  onMarkDone(deadline: Deadline): void;
}

export function DeadlineCard({
  entry: {deadline, item},
  onMarkDone,
}: DeadlineCardProps) {
  const {t} = useTranslation();
  const today = useToday();
  const openItem = useOpenItem();
  const flexBasis = MIN_DETAILS_WIDTH * useWindowDimensions().fontScale;
  return (
    <ListCard>
      <ReadinessItemRow
        item={item}
        date={today}
        onPress={() => openItem(item)}
      />
      <Row gap="sm" isWrapping style={styles.footer}>
        <Text
          variant="caption"
          isSecondary
          style={[styles.details, {flexBasis}]}>
          {joinTextParts([
            formatRepeatInterval(deadline),
            deadline.isPrivate ? t('planning.deadlines.private') : null,
          ])}
        </Text>
        <Chip
          isAction
          icon={faCheck}
          label={t('planning.markDone.action')}
          accessibilityLabel={t('planning.markDone.actionLabel', {
            name: deadline.name,
          })}
          onPress={() => onMarkDone(deadline)}
        />
      </Row>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  footer: {paddingTop: spacing.sm, paddingBottom: spacing.xs},
  details: {flexGrow: 1},
});
