import {
  formatDate,
  getAirframeName,
  getDayResolution,
  sumDurations,
  type DayConflict,
  type ImportedFlight,
} from '@bladetime/core';
import {Card} from '@components/atoms/Card';
import {Hours} from '@components/atoms/Hours';
import {Icon} from '@components/atoms/Icon';
import {Column, Row} from '@components/atoms/Stack';
import {Text} from '@components/atoms/Text';
import {faCircleCheck} from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import type {ImportReview} from '@hooks/import/useImportReview';
import {useLogbook} from '@hooks/useLogbook';
import {getHeadlineTenths} from '@screens/shared/durationMappers';
import {joinTextParts} from '@screens/shared/textMappers';
import {createThemedStyles} from '@theme/theme';
import {radius, spacing} from '@theme/tokens';
import {useTranslation} from 'react-i18next';
import {describeFlight} from '../mappers/flightMappers';
import {ResolutionControl} from './ResolutionControl';

interface ConflictCardProps {
  conflict: DayConflict;
  review: ImportReview;
}

export function ConflictCard({conflict, review}: ConflictCardProps) {
  const {t} = useTranslation();
  const airframeNames = useLogbook(state => state.airframeNames);
  const resolution = getDayResolution(review.decisions, conflict);
  const title = joinTextParts([
    formatDate(conflict.date),
    getAirframeName(airframeNames, conflict.airframeId),
  ]);

  return (
    <Card>
      <Text role="heading" variant="rowTitle">
        {title}
      </Text>
      <Row gap="sm" align="stretch">
        <ConflictSide
          title={t('import.conflict.stored')}
          flights={conflict.storedFlights}
          isKept={resolution !== 'useFile'}
        />
        <ConflictSide
          title={t('import.conflict.file')}
          flights={conflict.candidates.map(({flight}) => flight)}
          isKept={resolution !== 'keepStored'}
        />
      </Row>
      <ResolutionControl label={title} conflicts={[conflict]} review={review} />
    </Card>
  );
}

interface ConflictSideProps {
  title: string;
  flights: readonly ImportedFlight[];
  isKept: boolean;
}

function ConflictSide({title, flights, isKept}: ConflictSideProps) {
  const styles = useStyles();
  return (
    <Column
      accessible
      isFlexible
      gap="xs"
      style={[styles.side, isKept && styles.kept]}>
      <Row justify="space-between" isWrapping>
        <Text variant="overline" isSecondary>
          {title}
        </Text>
        {isKept && <Icon icon={faCircleCheck} color="primary" size={14} />}
      </Row>
      <Hours
        variant="figure"
        tenths={getHeadlineTenths(sumDurations(flights))}
      />
      {flights.map((flight, index) => (
        <Text key={index} variant="caption" isSecondary>
          {describeFlight(flight)}
        </Text>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  side: {
    padding: spacing.md,
    borderRadius: radius.field,
    borderWidth: 2,
    borderColor: colors.surfaceInset,
    backgroundColor: colors.surfaceInset,
  },
  kept: {borderColor: colors.primary},
}));
