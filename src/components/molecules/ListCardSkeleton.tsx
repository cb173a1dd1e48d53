import {Card} from '@components/atoms/Card';
import {Skeleton} from '@components/atoms/Skeleton';
import {Column, Row} from '@components/atoms/Stack';
import {spacing} from '@theme/tokens';
import {StyleSheet} from 'react-native';

const ROW_WIDTHS = ['40%', '60%', '50%'] as const;

/** The skeleton of a card whose rows have a status badge. */
export function ListCardSkeleton() {
  return (
    <Card>
      <Skeleton height={24} width="30%" />
      {ROW_WIDTHS.map(width => (
        <Row key={width} gap="md" style={styles.row}>
          <Column gap="sm" isFlexible>
            <Skeleton height={16} width={width} />
            <Skeleton height={12} width="75%" />
          </Column>
          <Skeleton height={28} width={84} />
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({row: {paddingVertical: spacing.sm - 2}});
