import {Card} from '@components/atoms/Card';
import {IconTile} from '@components/atoms/IconTile';
import {Column} from '@components/atoms/Stack';
import {Text} from '@components/atoms/Text';
import {ButtonRow} from '@components/molecules/ButtonRow';
import {ListCardSlice} from '@components/molecules/ListCardSlice';
import {ScreenHeader} from '@components/molecules/ScreenHeader';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {getSlicePosition} from '@components/molecules/slicePosition';
import {ScreenFrame} from '@components/templates/ScreenFrame';
import {ScreenList} from '@components/templates/ScreenList';
import {faCircleCheck} from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import {useStackNavigation} from '@navigation/navigationHooks';
import {joinTextParts} from '@screens/shared/textMappers';
import type {ImportResult} from '@store/importActions';
import {size, spacing} from '@theme/tokens';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {formatRowCounts} from '../mappers/historyMappers';
import {ErrorRow} from './ErrorRow';
import {Notice} from './Notice';
import {TotalsCard} from './TotalsCard';

interface SummaryStepProps {
  result: ImportResult;
  onDone(): void;
}

export function SummaryStep({result, onDone}: SummaryStepProps) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const {rejectedRows} = result;
  const openFlights = () =>
    navigation.popTo('Tabs', {screen: 'Flights', params: {filter: {}}});

  return (
    <ScreenFrame
      header={
        <ScreenHeader title={t('import.title')} onBack={navigation.goBack} />
      }
      footer={
        <ButtonRow
          buttons={[
            {variant: 'secondary', label: t('common.done'), onPress: onDone},
            {label: t('import.summary.viewFlights'), onPress: openFlights},
          ]}
        />
      }>
      <ScreenList
        hasScreenFooter
        data={rejectedRows}
        renderItem={({item, index}) => (
          <ListCardSlice {...getSlicePosition(index, rejectedRows.length)}>
            <ErrorRow row={item} />
          </ListCardSlice>
        )}
        ListHeaderComponent={<SummaryHeader result={result} />}
      />
    </ScreenFrame>
  );
}

function SummaryHeader({result}: {result: ImportResult}) {
  const {t} = useTranslation();
  const {job, plan, totals} = result;
  return (
    <Column gap="cardGap" style={styles.header}>
      <Card>
        <Column gap="xs" align="center">
          <IconTile icon={faCircleCheck} tone="green" size={size.button} />
          <Text role="heading" variant="figure" isCentered>
            {t('import.summary.title', {count: plan.addedCandidates.length})}
          </Text>
          <Text isCentered>{formatRowCounts(job)}</Text>
          <Text variant="caption" isSecondary isCentered>
            {joinTextParts([
              job.fileName,
              t('import.rowCount', {count: job.rowsTotal}),
            ])}
          </Text>
        </Column>
      </Card>
      <TotalsCard title={t('import.summary.added')} totals={totals} />
      {plan.replacedFlights.length > 0 && (
        <Notice
          message={t('import.notice.replaced', {
            count: plan.replacedFlights.length,
          })}
        />
      )}
      {job.rowsError > 0 && (
        <>
          <SectionHeader title={t('import.summary.errorsTitle')} />
          <Notice message={t('import.summary.errorsHint')} />
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({header: {paddingBottom: spacing.cardGap}});
