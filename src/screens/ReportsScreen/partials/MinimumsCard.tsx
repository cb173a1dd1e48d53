import {getAirframeName, type PeriodMinimum} from '@bladetime/core';
import {ProgressBar} from '@components/atoms/ProgressBar';
import {Column, Row} from '@components/atoms/Stack';
import {StatusBadge} from '@components/atoms/StatusBadge';
import {Text} from '@components/atoms/Text';
import {Callout} from '@components/molecules/Callout';
import {DividedList} from '@components/molecules/ListCard';
import {listMinimumNotes} from '@export/report/reportText';
import {useLogbook} from '@hooks/useLogbook';
import {useStackNavigation} from '@navigation/navigationHooks';
import {formatAmount, formatProgress} from '@screens/shared/ruleMappers';
import {joinTextParts} from '@screens/shared/textMappers';
import {spacing} from '@theme/tokens';
import {useHasLargeText} from '@theme/useHasLargeText';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {getMinimumTone} from '../mappers';
import {ReportCard} from './ReportCard';

export function MinimumsCard({minimums}: {minimums: readonly PeriodMinimum[]}) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  if (minimums.length === 0) {
    return (
      <Callout
        message={t('reports.minimums.none')}
        action={{
          label: t('reports.minimums.add'),
          onPress: () => navigation.navigate('Minimums'),
        }}
      />
    );
  }
  return (
    <ReportCard title={t('reports.sections.minimums')}>
      <DividedList>
        {minimums.map(minimum => (
          <MinimumRow key={minimum.rule.id} minimum={minimum} />
        ))}
      </DividedList>
    </ReportCard>
  );
}

function MinimumRow({minimum}: {minimum: PeriodMinimum}) {
  const {t} = useTranslation();
  const hasLargeText = useHasLargeText();
  const airframeNames = useLogbook(state => state.airframeNames);
  const {rule, outcome, completedAmount, requiredAmount} = minimum;
  const tone = getMinimumTone(minimum);
  const isWaived = outcome === 'waived';
  const notes = joinTextParts(listMinimumNotes(minimum));
  return (
    <Column gap="sm" style={styles.row}>
      <Row gap="sm" justify="space-between" isWrapping>
        <Column isFlexible={!hasLargeText} style={styles.texts}>
          <Text variant="rowTitle">{rule.name}</Text>
          <Text variant="caption" isSecondary>
            {joinTextParts([
              getAirframeName(airframeNames, rule.airframeId),
              isWaived
                ? formatAmount(completedAmount, rule.measurementUnit)
                : formatProgress(minimum, rule.measurementUnit),
            ])}
          </Text>
        </Column>
        <StatusBadge
          tone={tone}
          label={t(`reports.minimums.outcomes.${outcome}`)}
        />
      </Row>
      {!isWaived && (
        <ProgressBar
          label={rule.name}
          tone={tone}
          fraction={completedAmount / requiredAmount}
        />
      )}
      {notes !== '' && (
        <Text variant="footnote" isSecondary>
          {notes}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: spacing.md},
  texts: {maxWidth: '100%'},
});
