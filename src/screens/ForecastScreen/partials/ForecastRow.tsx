import type {ReadinessItem} from '@bladetime/core';
import {Column} from '@components/atoms/Stack';
import {
  StatusBadge,
  type StatusBadgeProps,
} from '@components/atoms/StatusBadge';
import {Text} from '@components/atoms/Text';
import {Touchable} from '@components/atoms/Touchable';
import {useOpenItem} from '@hooks/useOpenItem';
import {size, spacing} from '@theme/tokens';
import {StyleSheet, useWindowDimensions} from 'react-native';

const MIN_TEXT_WIDTH = 120;

interface ForecastRowProps {
  item: ReadinessItem;
  title: string;
  description: string;
  badge: StatusBadgeProps;
}

/** Opens `item`. The badge wraps under the text when the row is narrow. */
export function ForecastRow({
  item,
  title,
  description,
  badge,
}: ForecastRowProps) {
  const openItem = useOpenItem();
  const minWidth = MIN_TEXT_WIDTH * useWindowDimensions().fontScale;
  return (
    <Touchable
      aria-label={[title, description, badge.label].join(', ')}
      onPress={() => openItem(item)}
      style={styles.row}>
      <Column isFlexible style={{minWidth}}>
        <Text variant="rowTitle">{title}</Text>
        <Text variant="caption" isSecondary>
          {description}
        </Text>
      </Column>
      <StatusBadge {...badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.row,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    paddingVertical: spacing.sm + 2,
  },
});
