import {Card} from '@components/atoms/Card';
import {Skeleton} from '@components/atoms/Skeleton';
import {Column, Row} from '@components/atoms/Stack';
import {
  ScreenFrame,
  useContentPadding,
} from '@components/templates/ScreenFrame';
import {spacing} from '@theme/tokens';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

const ROW_WIDTHS = ['40%', '60%', '50%'] as const;

function AirframeCardSkeleton() {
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

/** The Dashboard's outline, shown while the logbook loads. */
export function LoadingScreen() {
  const {t} = useTranslation();
  const contentPadding = useContentPadding({hasFooter: false});
  return (
    <ScreenFrame>
      <Column
        accessible
        role="progressbar"
        aria-label={t('common.loading')}
        gap="cardGap"
        style={contentPadding}>
        <Skeleton height={40} width="50%" />
        <Skeleton height={200} />
        <AirframeCardSkeleton />
        <AirframeCardSkeleton />
      </Column>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({row: {paddingVertical: spacing.sm - 2}});
