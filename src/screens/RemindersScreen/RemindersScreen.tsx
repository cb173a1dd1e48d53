import {EmptyState} from '@components/molecules/EmptyState';
import {ListCardSlice} from '@components/molecules/ListCardSlice';
import {ScreenHeader} from '@components/molecules/ScreenHeader';
import {getSlicePosition} from '@components/molecules/slicePosition';
import {ScreenFrame} from '@components/templates/ScreenFrame';
import {ScreenList} from '@components/templates/ScreenList';
import {faBell} from '@fortawesome/free-solid-svg-icons/faBell';
import {useUpcomingReminders} from '@hooks/planning/useUpcomingReminders';
import {useStackNavigation} from '@navigation/navigationHooks';
import {useTranslation} from 'react-i18next';
import {ReminderRow} from './partials/ReminderRow';
import {RemindersOverview} from './partials/RemindersOverview';

export function RemindersScreen() {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const reminders = useUpcomingReminders();

  return (
    <ScreenFrame
      header={
        <ScreenHeader
          title={t('planning.reminders.title')}
          onBack={navigation.goBack}
        />
      }>
      <ScreenList
        data={reminders}
        keyExtractor={({date}) => date}
        ListHeaderComponent={<RemindersOverview reminders={reminders} />}
        ListEmptyComponent={
          <EmptyState
            icon={faBell}
            title={t('planning.reminders.emptyTitle')}
            message={t('planning.reminders.emptyMessage')}
            actions={[
              {
                label: t('planning.deadlines.promptTitle'),
                onPress: () => navigation.navigate('Deadlines'),
              },
            ]}
          />
        }
        renderItem={({item, index}) => (
          <ListCardSlice {...getSlicePosition(index, reminders.length)}>
            <ReminderRow reminder={item} />
          </ListCardSlice>
        )}
      />
    </ScreenFrame>
  );
}
