import {
  getTotalTenths,
  TIME_CATEGORIES,
  type ImportTotals,
} from '@bladetime/core';
import {Divider} from '@components/atoms/Divider';
import {Hours} from '@components/atoms/Hours';
import {Column, Row} from '@components/atoms/Stack';
import {Text} from '@components/atoms/Text';
import {HoursHeadline} from '@components/molecules/HoursHeadline';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {SummaryCard} from '@components/molecules/SummaryCard';
import {formatDateRange} from '@screens/shared/dateRangeMappers';
import {spacing} from '@theme/tokens';
import {useIsCompact} from '@theme/useIsCompact';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

interface TotalsCardProps {
  title: string;
  totals: ImportTotals;
}

export function TotalsCard({title, totals}: TotalsCardProps) {
  const {t} = useTranslation();
  const isCompact = useIsCompact();
  const {dateRange, durationTenths} = totals;
  if (!dateRange) {
    return null;
  }
  return (
    <>
      <SectionHeader title={title} />
      <SummaryCard hasWatermark={false}>
        <HoursHeadline
          title={formatDateRange(dateRange)}
          tenths={getTotalTenths(durationTenths)}
        />
        <Divider />
        <Row isWrapping align="flex-start" style={styles.grid}>
          {TIME_CATEGORIES.filter(category => durationTenths[category] > 0).map(
            category => (
              <Column
                key={category}
                accessible
                style={isCompact ? styles.wideCell : styles.cell}>
                <Text variant="caption" isSecondary>
                  {t(`common.categoryShort.${category}`)}
                </Text>
                <Hours tenths={durationTenths[category]} />
              </Column>
            ),
          )}
        </Row>
      </SummaryCard>
    </>
  );
}

const styles = StyleSheet.create({
  grid: {rowGap: spacing.md},
  cell: {minWidth: '25%', paddingRight: spacing.sm},
  wideCell: {minWidth: '33%', paddingRight: spacing.sm},
});
