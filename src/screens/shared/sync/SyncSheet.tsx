import {Button} from '@components/atoms/Button';
import {Text} from '@components/atoms/Text';
import {Callout} from '@components/molecules/Callout';
import {Sheet} from '@components/organisms/Sheet';
import {faArrowsRotate} from '@fortawesome/free-solid-svg-icons/faArrowsRotate';
import {useOpenSignIn} from '@hooks/account/useOpenSignIn';
import {useSyncSummary} from '@hooks/sync/useSyncSummary';
import {useToday} from '@hooks/useToday';
import {useTranslation} from 'react-i18next';
import {BlockedEntryList} from './BlockedEntryList';
import {mapSyncSummary} from './syncMappers';
import {SyncProgressView} from './SyncProgressView';

interface SyncSheetProps {
  isVisible: boolean;
  onClose(): void;
}

export function SyncSheet({isVisible, onClose}: SyncSheetProps) {
  const {t} = useTranslation();
  const summary = useSyncSummary();
  const openSignIn = useOpenSignIn();
  const {icon, tone, title, message, lastSync} = mapSyncSummary(
    summary,
    useToday(),
  );

  const needsAttention = summary.status === 'needsAttention';
  // The title and message of the offline status already state that there is no signal.
  const isProblemStated = summary.status === 'offline' && !summary.isOnline;

  const footer = summary.isSignedIn ? (
    <Button
      variant={needsAttention ? 'secondary' : 'primary'}
      label={t('account.sync.syncNow')}
      icon={faArrowsRotate}
      isBusy={summary.isSyncing}
      isDisabled={!summary.isOnline}
      onPress={summary.syncNow}
    />
  ) : (
    <Button
      label={t(
        summary.status === 'expired'
          ? 'account.signIn'
          : 'account.signInOrCreate',
      )}
      onPress={() => {
        onClose();
        openSignIn();
      }}
    />
  );

  return (
    <Sheet
      isVisible={isVisible}
      icon={icon}
      tone={tone}
      title={title}
      subtitle={lastSync}
      footer={footer}
      onClose={onClose}>
      <Text isSecondary>{message}</Text>
      {needsAttention && <BlockedEntryList onLeave={onClose} />}
      {summary.problem && !isProblemStated && (
        <Callout message={summary.problem} />
      )}
      <SyncProgressView />
    </Sheet>
  );
}
