import {
  getAirframeName,
  getTotalTenths,
  type FlightFilter,
  type ReportGroup,
  type ReportTotals,
} from '@bladetime/core';
import {Button} from '@components/atoms/Button';
import {Hours} from '@components/atoms/Hours';
import {ProgressBar} from '@components/atoms/ProgressBar';
import {Column, Row} from '@components/atoms/Stack';
import {Text} from '@components/atoms/Text';
import {Touchable} from '@components/atoms/Touchable';
import {formatDutyPosition} from '@export/report/reportText';
import {useLogbook} from '@hooks/useLogbook';
import {spacing} from '@theme/tokens';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {describeTotals, formatHoursLabel} from '../mappers';
import {ReportCard} from './ReportCard';

const INITIAL_ROW_COUNT = 6;
const ROW_COUNT_STEP = 20;

interface BreakdownCardProps {
  /** The `FlightFilter` field that each group's key is a value of. */
  criterion: 'airframeId' | 'dutyPosition' | 'tag';
  groups: readonly ReportGroup[];
  /** Each bar shows its group's share of these. */
  totals: ReportTotals;
  note?: string;
  onSelect(criteria: FlightFilter): void;
}

export function BreakdownCard({
  criterion,
  groups,
  totals,
  note,
  onSelect,
}: BreakdownCardProps) {
  const {t} = useTranslation();
  const airframeNames = useLogbook(state => state.airframeNames);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (groups.length === 0) {
    return null;
  }
  function formatKey(key: string): string {
    switch (criterion) {
      case 'airframeId':
        return getAirframeName(airframeNames, key);
      case 'dutyPosition':
        return formatDutyPosition(key);
      case 'tag':
        return key;
    }
  }

  const totalTenths = getTotalTenths(totals.durationTenths);
  const additionalRowCount = Math.min(groups.length - rowCount, ROW_COUNT_STEP);

  return (
    <ReportCard title={t(`reports.sections.${criterion}`)} note={note}>
      {groups.slice(0, rowCount).map(group => (
        <BreakdownRow
          key={group.key}
          label={formatKey(group.key)}
          group={group}
          totalTenths={totalTenths}
          onPress={() => onSelect({[criterion]: group.key})}
        />
      ))}
      {additionalRowCount > 0 && (
        <Button
          variant="link"
          label={t('reports.showMore', {count: additionalRowCount})}
          onPress={() => setRowCount(rowCount + additionalRowCount)}
        />
      )}
    </ReportCard>
  );
}

interface BreakdownRowProps {
  label: string;
  group: ReportGroup;
  totalTenths: number;
  onPress(): void;
}

function BreakdownRow({label, group, totalTenths, onPress}: BreakdownRowProps) {
  const tenths = getTotalTenths(group.durationTenths);
  const description = describeTotals(group);
  return (
    <Touchable
      aria-label={`${formatHoursLabel(label, tenths)}, ${description}`}
      onPress={onPress}
      style={styles.row}>
      <Row gap="md">
        <Column isFlexible>
          <Text variant="rowTitle">{label}</Text>
          <Text variant="caption" isSecondary>
            {description}
          </Text>
        </Column>
        <Hours tenths={tenths} />
      </Row>
      <View aria-hidden>
        <ProgressBar
          label={label}
          fraction={tenths / Math.max(totalTenths, 1)}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {gap: spacing.xs, paddingVertical: spacing.xs},
});
