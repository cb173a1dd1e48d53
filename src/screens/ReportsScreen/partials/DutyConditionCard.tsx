import {
  CONDITIONS,
  formatHours,
  type DutyConditionRow,
  type DutyConditionTable,
} from '@bladetime/core';
import {Hours} from '@components/atoms/Hours';
import {Column, Row} from '@components/atoms/Stack';
import {Text} from '@components/atoms/Text';
import {Touchable} from '@components/atoms/Touchable';
import {DividedList} from '@components/molecules/ListCard';
import {CONDITION_SYMBOLS, formatDutyPosition} from '@export/report/reportText';
import {size, spacing} from '@theme/tokens';
import {useIsCompact} from '@theme/useIsCompact';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {describeConditions} from '../mappers';
import {ReportCard} from './ReportCard';

/** The widest duty position and total that a grid column holds. */
const MAX_GRID_LABEL_LENGTH = 4;
const MAX_GRID_TENTHS = 9999;

interface DutyConditionCardProps {
  table: DutyConditionTable;
  /** undefined selects every duty position. */
  onSelect(dutyPosition: string | undefined): void;
}

/** A grid, or one block for each duty position when eight columns do not fit. */
export function DutyConditionCard({table, onSelect}: DutyConditionCardProps) {
  const {t} = useTranslation();
  const isGrid =
    !useIsCompact() &&
    table.totals.totalTenths <= MAX_GRID_TENTHS &&
    table.rows.every(row => row.dutyPosition.length <= MAX_GRID_LABEL_LENGTH);
  const RowContent = isGrid ? GridRow : BlockRow;
  const totalLabel = t('common.category.total');
  const rows = [
    ...table.rows.map(row => ({
      ...row,
      label: formatDutyPosition(row.dutyPosition),
    })),
    {...table.totals, dutyPosition: undefined, label: totalLabel},
  ];

  return (
    <ReportCard
      title={t('reports.sections.dutyConditions')}
      note={t('reports.notes.dutyConditions')}>
      <DividedList>
        {isGrid && (
          <Row aria-hidden style={styles.header}>
            <Text variant="captionBold" isSecondary style={styles.label}>
              {t('reports.columns.dutyPosition')}
            </Text>
            {CONDITIONS.map(condition => (
              <Text
                key={condition}
                variant="captionBold"
                isSecondary
                style={styles.cell}>
                {CONDITION_SYMBOLS[condition]}
              </Text>
            ))}
            <Text
              variant="captionBold"
              isSecondary
              style={[styles.cell, styles.totalCell]}>
              {totalLabel}
            </Text>
          </Row>
        )}
        {rows.map(row => (
          <Touchable
            key={row.label}
            aria-label={describeConditions(
              row.label,
              row.totalTenths,
              CONDITIONS,
              row.conditionTenths,
            )}
            onPress={() => onSelect(row.dutyPosition)}
            style={styles.row}>
            <RowContent {...row} />
          </Touchable>
        ))}
      </DividedList>
    </ReportCard>
  );
}

type RowProps = DutyConditionRow & {label: string};

function GridRow({label, conditionTenths, totalTenths}: RowProps) {
  return (
    <Row>
      <Text variant="captionBold" style={styles.label}>
        {label}
      </Text>
      {CONDITIONS.map(condition => (
        <Text
          key={condition}
          variant="caption"
          isSecondary={conditionTenths[condition] === 0}
          style={styles.cell}>
          {formatHours(conditionTenths[condition])}
        </Text>
      ))}
      <Text variant="captionBold" style={[styles.cell, styles.totalCell]}>
        {formatHours(totalTenths)}
      </Text>
    </Row>
  );
}

function BlockRow({label, conditionTenths, totalTenths}: RowProps) {
  return (
    <Column gap="xs">
      <Row gap="sm">
        <Text variant="rowTitle" style={styles.label}>
          {label}
        </Text>
        <Hours tenths={totalTenths} />
      </Row>
      <Row gap="xs" isWrapping>
        {CONDITIONS.map(condition => (
          <Column key={condition} style={styles.blockCell}>
            <Text variant="footnote" isSecondary>
              {CONDITION_SYMBOLS[condition]}
            </Text>
            <Text
              variant="label"
              isSecondary={conditionTenths[condition] === 0}>
              {formatHours(conditionTenths[condition])}
            </Text>
          </Column>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: {paddingVertical: spacing.sm},
  row: {
    minHeight: size.touchTarget,
    justifyContent: 'center',
    paddingVertical: spacing.sm,
  },
  label: {flex: 1},
  cell: {flex: 1, textAlign: 'right', fontVariant: ['tabular-nums']},
  totalCell: {flex: 1.25},
  blockCell: {minWidth: '15%', paddingRight: spacing.xs},
});
