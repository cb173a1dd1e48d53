import {IconButton} from '@components/atoms/IconButton';
import {EmptyState} from '@components/molecules/EmptyState';
import {ScreenHeader} from '@components/molecules/ScreenHeader';
import {ScrollScreen} from '@components/templates/ScrollScreen';
import {faHelicopter} from '@fortawesome/free-solid-svg-icons/faHelicopter';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {faUsers} from '@fortawesome/free-solid-svg-icons/faUsers';
import {useDashboard} from '@hooks/currency/useDashboard';
import {useReminderSettings} from '@hooks/planning/useReminderSettings';
import {useIsCommander} from '@hooks/unit/useIsCommander';
import {useRefreshControl} from '@hooks/useRefreshControl';
import {useStackNavigation} from '@navigation/navigationHooks';
import {ReminderErrorCallout} from '@screens/shared/reminders/ReminderErrorCallout';
import {SyncIndicator} from '@screens/shared/SyncIndicator';
import {useTranslation} from 'react-i18next';
import {AddAirframeCard} from './partials/AddAirframeCard';
import {AirframeCard} from './partials/AirframeCard';
import {DeadlinesCard} from './partials/DeadlinesCard';
import {InactiveAirframesCard} from './partials/InactiveAirframesCard';
import {ReadinessCard} from './partials/ReadinessCard';
import {UnitCard} from './partials/UnitCard';

export function DashboardScreen() {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const refreshControl = useRefreshControl();
  const reminderSettings = useReminderSettings();
  const isCommander = useIsCommander();
  const {
    today,
    items,
    totals,
    activeGroups,
    inactiveGroups,
    hasAirframes,
    needsFirstFlight,
  } = useDashboard();
  const hasContent = hasAirframes || items.length > 0;
  const isEmpty = !hasContent && !isCommander;

  return (
    <ScrollScreen
      header={
        <ScreenHeader title={t('common.tabs.Dashboard')}>
          <SyncIndicator />
          <IconButton
            icon={faUsers}
            label={t('unit.title')}
            onPress={() => navigation.navigate('Unit')}
          />
        </ScreenHeader>
      }
      refreshControl={refreshControl}>
      {hasContent && (
        <ReadinessCard
          items={items}
          totals={totals}
          today={today}
          needsFirstFlight={needsFirstFlight}
        />
      )}
      {isCommander && <UnitCard />}
      <ReminderErrorCallout settings={reminderSettings} />
      {activeGroups.map(group => (
        <AirframeCard key={group.airframeId} group={group} today={today} />
      ))}
      {hasContent && <DeadlinesCard items={items} today={today} />}
      {inactiveGroups.length > 0 && (
        <InactiveAirframesCard groups={inactiveGroups} today={today} />
      )}
      {!hasAirframes && !isEmpty && (
        <AddAirframeCard isCommander={isCommander} />
      )}
      {isEmpty && (
        <EmptyState
          icon={faHelicopter}
          title={t('currency.empty.title')}
          message={t('currency.empty.message')}
          actions={[
            {
              label: t('currency.empty.addAirframe'),
              icon: faPlus,
              onPress: () => navigation.navigate('AddAirframe'),
            },
          ]}
        />
      )}
    </ScrollScreen>
  );
}
