import {formatDate, type ImportCandidate} from '@bladetime/core';
import {Hours} from '@components/atoms/Hours';
import {Column, Row} from '@components/atoms/Stack';
import {Text} from '@components/atoms/Text';
import {getHeadlineTenths} from '@screens/shared/durationMappers';
import {joinTextParts} from '@screens/shared/textMappers';
import {spacing} from '@theme/tokens';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {describeFlight} from '../mappers/flightMappers';

interface CandidateRowProps {
  candidate: ImportCandidate;
  /** Shown after the line number. */
  status?: string;
}

export function CandidateRow({candidate, status}: CandidateRowProps) {
  const {t} = useTranslation();
  const {flight, line, airframeName} = candidate;
  return (
    <Row gap="md" style={styles.row}>
      <Column isFlexible>
        <Text variant="overline" isSecondary>
          {joinTextParts([t('import.line', {line}), status])}
        </Text>
        <Text variant="rowTitle">
          {joinTextParts([formatDate(flight.date), airframeName])}
        </Text>
        <Text variant="caption" isSecondary>
          {describeFlight(flight)}
        </Text>
      </Column>
      <Hours tenths={getHeadlineTenths(flight.durationTenths)} />
    </Row>
  );
}

const styles = StyleSheet.create({row: {paddingVertical: spacing.md}});
