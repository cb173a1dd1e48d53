import {IconButton} from '@components/atoms/IconButton';
import {EmptyState} from '@components/molecules/EmptyState';
import {ScreenHeader} from '@components/molecules/ScreenHeader';
import {ScreenFrame} from '@components/templates/ScreenFrame';
import {faFileImport} from '@fortawesome/free-solid-svg-icons/faFileImport';
import {faHelicopter} from '@fortawesome/free-solid-svg-icons/faHelicopter';
import {faMagnifyingGlass} from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {useFlightList} from '@hooks/flights/useFlightList';
import {useOpenImport} from '@hooks/import/useOpenImport';
import {useRouteParams, useStackNavigation} from '@navigation/navigationHooks';
import {useTranslation} from 'react-i18next';
import {FlightFilters} from './partials/FlightFilters';
import {MonthList} from './partials/MonthList';

export function FlightListScreen() {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const params = useRouteParams<'Flights'>();
  const list = useFlightList(params?.filter);
  const openImport = useOpenImport();

  const emptyState = list.hasFlights ? (
    <EmptyState
      icon={faMagnifyingGlass}
      title={t('flights.list.noResults.title')}
      message={t('flights.list.noResults.message')}
      actions={[
        {
          label: t('flights.list.noResults.action'),
          onPress: list.clearCriteria,
        },
      ]}
    />
  ) : (
    <EmptyState
      icon={faHelicopter}
      title={t('flights.list.empty.title')}
      message={t('flights.list.empty.message')}
      actions={[
        {
          label: t('common.newFlight'),
          icon: faPlus,
          onPress: () => navigation.navigate('FlightEditor'),
        },
        {
          label: t('flights.list.empty.import'),
          icon: faFileImport,
          onPress: openImport,
        },
      ]}
    />
  );

  return (
    <ScreenFrame
      header={
        <ScreenHeader title={t('common.tabs.Flights')}>
          <IconButton
            icon={faFileImport}
            label={t('flights.list.import')}
            onPress={openImport}
          />
        </ScreenHeader>
      }>
      <MonthList
        months={list.months}
        routeParams={params}
        emptyState={emptyState}
        header={
          list.hasFlights ? (
            <FlightFilters
              query={list.query}
              filter={list.filter}
              onQueryChange={list.setQuery}
              onFilterChange={list.setFilter}
            />
          ) : null
        }
      />
    </ScreenFrame>
  );
}
