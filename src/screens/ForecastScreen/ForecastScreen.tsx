import {IconButton} from '@components/atoms/IconButton';
import {EmptyState} from '@components/molecules/EmptyState';
import {ScreenHeader} from '@components/molecules/ScreenHeader';
import {SegmentedControl} from '@components/molecules/SegmentedControl';
import {ScrollScreen} from '@components/templates/ScrollScreen';
import {faBell} from '@fortawesome/free-solid-svg-icons/faBell';
import {faCalendarDays} from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import {useForecast} from '@hooks/planning/useForecast';
import {useRefreshControl} from '@hooks/useRefreshControl';
import {useStackNavigation} from '@navigation/navigationHooks';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ForecastCard} from './partials/ForecastCard';
import {ForecastTimeline} from './partials/ForecastTimeline';
import {RedItemList} from './partials/RedItemList';
import {RequirementList} from './partials/RequirementList';

const VIEWS = ['timeline', 'requirements'] as const;

export function ForecastScreen() {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const refreshControl = useRefreshControl();
  const {forecast, requirements, hasItems, setResumeDate} = useForecast();
  const [view, setView] = useState<(typeof VIEWS)[number]>('timeline');

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title={t('planning.forecast.title')}
          onBack={navigation.goBack}>
          <IconButton
            icon={faBell}
            label={t('planning.reminders.title')}
            onPress={() => navigation.navigate('Reminders')}
          />
        </ScreenHeader>
      }
      refreshControl={refreshControl}>
      {hasItems ? (
        <>
          <ForecastCard forecast={forecast} onDateChange={setResumeDate} />
          <SegmentedControl
            label={t('planning.forecast.view')}
            options={VIEWS.map(value => ({
              value,
              label: t(`planning.forecast.${value}`),
            }))}
            value={view}
            onChange={setView}
          />
          {view === 'timeline' ? (
            <>
              <RedItemList forecast={forecast} />
              <ForecastTimeline forecast={forecast} />
            </>
          ) : (
            <RequirementList
              requirements={requirements}
              today={forecast.today}
            />
          )}
        </>
      ) : (
        <EmptyState
          icon={faCalendarDays}
          title={t('planning.forecast.emptyTitle')}
          message={t('planning.forecast.emptyMessage')}
          actions={[
            {
              label: t('currency.airframe.addMinimums'),
              onPress: () => navigation.navigate('Minimums'),
            },
            {
              label: t('planning.deadlines.promptTitle'),
              onPress: () => navigation.navigate('Deadlines'),
            },
          ]}
        />
      )}
    </ScrollScreen>
  );
}
