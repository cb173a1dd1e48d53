import {Button} from '@components/atoms/Button';
import {EmptyState} from '@components/molecules/EmptyState';
import {ListCard} from '@components/molecules/ListCard';
import {ListCardSlice} from '@components/molecules/ListCardSlice';
import {ListRow} from '@components/molecules/ListRow';
import {ScreenHeader} from '@components/molecules/ScreenHeader';
import {getSlicePosition} from '@components/molecules/slicePosition';
import {ScreenFrame} from '@components/templates/ScreenFrame';
import {ScreenList} from '@components/templates/ScreenList';
import {ScrollScreen} from '@components/templates/ScrollScreen';
import {faHelicopter} from '@fortawesome/free-solid-svg-icons/faHelicopter';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {faSliders} from '@fortawesome/free-solid-svg-icons/faSliders';
import {useCurrencyDetail} from '@hooks/currency/useCurrencyDetail';
import {useRouteParams, useStackNavigation} from '@navigation/navigationHooks';
import {useTranslation} from 'react-i18next';
import {CreditRow} from './partials/CreditRow';
import {DetailHeader} from './partials/DetailHeader';
import {DetailOverview} from './partials/DetailOverview';

function DeletedRuleScreen({onBack}: {onBack(): void}) {
  const {t} = useTranslation();
  return (
    <ScrollScreen
      header={
        <ScreenHeader title={t('currency.detail.title')} onBack={onBack} />
      }>
      <EmptyState
        icon={faSliders}
        title={t('currency.deleted.title')}
        message={t('currency.deleted.message')}
        actions={[{label: t('common.done'), onPress: onBack}]}
      />
    </ScrollScreen>
  );
}

export function CurrencyDetailScreen() {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const {ruleId} = useRouteParams<'CurrencyDetail'>();
  const detail = useCurrencyDetail(ruleId);

  if (!detail) {
    return <DeletedRuleScreen onBack={navigation.goBack} />;
  }
  const {item, credits} = detail;
  const {airframeId, category, tag} = detail.rule;

  return (
    <ScreenFrame
      header={
        <DetailHeader
          item={item}
          onBack={navigation.goBack}
          onOpenMinimums={() => navigation.navigate('Minimums', {airframeId})}
        />
      }
      footer={
        <Button
          label={t(`currency.logFlight.${category}`)}
          icon={faPlus}
          onPress={() =>
            navigation.navigate('FlightEditor', {
              airframeId,
              category,
              tag: tag ?? undefined,
            })
          }
        />
      }>
      <ScreenList
        hasScreenFooter
        data={credits}
        keyExtractor={credit => credit.flight.id}
        showsVerticalScrollIndicator={false}
        ListHeaderComponent={<DetailOverview detail={detail} />}
        ListEmptyComponent={
          <ListCard>
            <ListRow
              icon={faHelicopter}
              title={t('currency.flights.emptyTitle')}
              subtitle={t('currency.flights.emptyMessage')}
            />
          </ListCard>
        }
        renderItem={({item: credit, index}) => (
          <ListCardSlice {...getSlicePosition(index, credits.length)}>
            <CreditRow
              credit={credit}
              detail={detail}
              onPress={() =>
                navigation.navigate('FlightEditor', {
                  flightId: credit.flight.id,
                })
              }
            />
          </ListCardSlice>
        )}
      />
    </ScreenFrame>
  );
}
