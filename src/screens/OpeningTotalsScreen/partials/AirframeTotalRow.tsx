import {formatDate, getTotalTenths} from '@bladetime/core';
import {Hours} from '@components/atoms/Hours';
import {Row} from '@components/atoms/Stack';
import {Tag} from '@components/atoms/Tag';
import {ListRow} from '@components/molecules/ListRow';
import {faHelicopter} from '@fortawesome/free-solid-svg-icons/faHelicopter';
import type {AirframeTotal} from '@hooks/planning/useOpeningTotals';
import {listDurationLabels} from '@screens/shared/durationMappers';
import {spacing} from '@theme/tokens';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

interface AirframeTotalRowProps {
  airframeTotal: AirframeTotal;
  onPress(): void;
}

export function AirframeTotalRow({
  airframeTotal: {airframeName, openingTotal, isSaved},
  onPress,
}: AirframeTotalRowProps) {
  const {t} = useTranslation();
  const {asOfDate, durationTenths} = openingTotal;
  const rowProps = {icon: faHelicopter, title: airframeName, onPress};
  if (!isSaved) {
    return <ListRow subtitle={t('planning.totals.none')} {...rowProps} />;
  }
  return (
    <>
      <ListRow
        subtitle={t('planning.totals.asOf', {date: formatDate(asOfDate)})}
        trailing={<Hours tenths={getTotalTenths(durationTenths)} />}
        {...rowProps}
      />
      <Row accessible gap="xs" isWrapping style={styles.categories}>
        {listDurationLabels(durationTenths).map(label => (
          <Tag key={label} label={label} />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({categories: {paddingBottom: spacing.md}});
