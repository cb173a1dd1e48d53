import {EmptyState} from '@components/molecules/EmptyState';
import {ScreenHeader} from '@components/molecules/ScreenHeader';
import {ScrollScreen} from '@components/templates/ScrollScreen';
import {faCloudArrowDown} from '@fortawesome/free-solid-svg-icons/faCloudArrowDown';
import {faLinkSlash} from '@fortawesome/free-solid-svg-icons/faLinkSlash';
import {faUserCheck} from '@fortawesome/free-solid-svg-icons/faUserCheck';
import {useSignOut} from '@hooks/account/useSignOut';
import {useSyncStore} from '@hooks/sync/useSyncStore';
import {useSyncSummary} from '@hooks/sync/useSyncSummary';
import {useLogbook} from '@hooks/useLogbook';
import {useStackNavigation} from '@navigation/navigationHooks';
import {formatSyncProgress} from '@screens/shared/sync/syncMappers';
import {useTranslation} from 'react-i18next';

/** Follows a sign-in on a phone with no profile. The account's profile, if it has one, ends onboarding. */
export function FirstSync() {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  return (
    <ScrollScreen
      header={
        <ScreenHeader title={t('account.title')} onBack={navigation.goBack} />
      }>
      <FirstSyncState />
    </ScrollScreen>
  );
}

function FirstSyncState() {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const {problem, lastSyncedAt, syncNow} = useSyncSummary();
  const progress = useSyncStore(state => state.progress);
  const email = useLogbook(state => state.account?.email);
  const signOut = useSignOut();

  const exitActions = [
    {
      label: t('account.firstSync.setUp'),
      onPress: () => navigation.navigate('Setup'),
    },
    {
      label: t('account.signOut.action'),
      variant: 'link' as const,
      onPress: signOut.run,
    },
  ];

  if (lastSyncedAt) {
    return (
      <EmptyState
        icon={faUserCheck}
        title={t('account.firstSync.empty.title')}
        message={t('account.firstSync.empty.message', {email})}
        actions={exitActions}
      />
    );
  }
  if (problem) {
    return (
      <EmptyState
        icon={faLinkSlash}
        title={t('account.firstSync.failedTitle')}
        message={problem}
        actions={[{label: t('common.retry'), onPress: syncNow}, ...exitActions]}
      />
    );
  }
  return (
    <EmptyState
      icon={faCloudArrowDown}
      title={t('account.firstSync.loading.title')}
      message={
        progress
          ? formatSyncProgress(progress)
          : t('account.firstSync.loading.message')
      }
      actions={[
        {
          label: t('account.sync.syncing.label'),
          variant: 'secondary',
          isBusy: true,
          onPress: syncNow,
        },
      ]}
    />
  );
}
