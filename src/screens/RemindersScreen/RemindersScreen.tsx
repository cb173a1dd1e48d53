import {EmptyState} from '@components/molecules/EmptyState';
import {ListCardSlice} from '@components/molecules/ListCardSlice';
import {ScreenHeader} from '@components/molecules/ScreenHeader';
import {
  ScreenFrame,
  useContentPadding,
} from '@components/templates/ScreenFrame';
import {faBell} from '@fortawesome/free-solid-svg-icons/faBell';
import {useUpcomingReminders} from '@hooks/planning/useUpcomingReminders';
import {useStackNavigation} from '@navigation/navigationHooks';
import {FlashList} from '@shopify/flash-list';
import {useTranslation} from 'react-i18next';
import {ReminderRow} from './partials/ReminderRow';
import {RemindersOverview} from './partials/RemindersOverview';

export function RemindersScreen() {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const contentPadding = useContentPadding({hasFooter: false});
  const reminders = useUpcomingReminders();

  return (
    <ScreenFrame
      header={
        <ScreenHeader
          title={t('planning.reminders.title')}
          onBack={navigation.goBack}
        />
      }>
      <FlashList
        data={reminders}
        keyExtractor={({date}) => date}
        contentContainerStyle={contentPadding}
        maintainVisibleContentPosition={{disabled: true}}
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
          <ListCardSlice
            isFirst={index === 0}
            isLast={index === reminders.length - 1}>
            <ReminderRow reminder={item} />
          </ListCardSlice>
        )}
      />
    </ScreenFrame>
  );
}
