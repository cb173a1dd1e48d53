import {Column, Row} from '@components/atoms/Stack';
import {Text} from '@components/atoms/Text';
import {DividedList} from '@components/molecules/ListCard';
import {useToday} from '@hooks/useToday';
import {formatTimestamp} from '@screens/shared/dateMappers';
import {
  getConflictVersion,
  getNewerSide,
  type ConflictSide,
} from '@sync/conflictActions';
import type {ConflictEntry} from '@sync/syncEntries';
import {createThemedStyles} from '@theme/theme';
import {spacing} from '@theme/tokens';
import {useIsCompact} from '@theme/useIsCompact';
import {useTranslation} from 'react-i18next';
import type {ConflictRow} from '../mappers';

interface VersionTableProps {
  conflict: ConflictEntry;
  rows: readonly ConflictRow[];
}

export function VersionTable({conflict, rows}: VersionTableProps) {
  const styles = useStyles();
  const isCompact = useIsCompact();
  return (
    <DividedList>
      <Row align="flex-start">
        {!isCompact && <Column style={styles.labelCell} />}
        <VersionHeader conflict={conflict} side="local" />
        <VersionHeader conflict={conflict} side="server" />
      </Row>
      {rows.map(row => (
        <FieldRow key={row.label} row={row} />
      ))}
    </DividedList>
  );
}

function VersionHeader({
  conflict,
  side,
}: {
  conflict: ConflictEntry;
  side: ConflictSide;
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const timestamp = formatTimestamp(
    getConflictVersion(conflict, side).updatedAt,
    useToday(),
  );
  return (
    <Column accessible style={styles.valueCell}>
      <Text variant="labelBold">{t(`account.conflict.${side}`)}</Text>
      <Row isWrapping style={styles.timestamp}>
        <Text variant="caption" isSecondary>
          {timestamp}
        </Text>
        {side === getNewerSide(conflict) && (
          <Text variant="captionBold">{t('account.conflict.newer')}</Text>
        )}
      </Row>
    </Column>
  );
}

/** On a small screen the label takes its own line, above the two values. */
function FieldRow({row}: {row: ConflictRow}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const isCompact = useIsCompact();
  const {label, localValue, serverValue, isDifferent} = row;
  return (
    <Row
      accessible
      role="group"
      aria-label={t('account.conflict.rowLabel', {
        label,
        localValue,
        serverValue,
      })}
      align="stretch"
      isWrapping={isCompact}
      style={isDifferent && styles.different}>
      <Text
        variant="caption"
        isSecondary
        style={isCompact ? styles.labelLine : styles.labelCell}>
        {label}
      </Text>
      {[localValue, serverValue].map((value, index) => (
        <Column
          key={index}
          style={[styles.valueCell, isCompact && styles.compactValueCell]}>
          <Text
            variant={isDifferent ? 'labelBold' : 'label'}
            color={isDifferent ? 'amberText' : undefined}>
            {value}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  labelCell: {
    width: '21%',
    paddingVertical: spacing.sm,
    paddingLeft: spacing.sm,
  },
  labelLine: {
    width: '100%',
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.sm,
  },
  valueCell: {flex: 1, padding: spacing.sm},
  compactValueCell: {paddingTop: 0},
  timestamp: {columnGap: spacing.sm},
  different: {backgroundColor: colors.amberBackground},
}));
