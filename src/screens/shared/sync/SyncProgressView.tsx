import {ProgressBar} from '@components/atoms/ProgressBar';
import {Column} from '@components/atoms/Stack';
import {Text} from '@components/atoms/Text';
import {useSyncStore} from '@hooks/sync/useSyncStore';
import {formatSyncProgress} from './syncMappers';

/** Renders nothing unless a large sync is running. A pull has no known total, so it has no bar. */
export function SyncProgressView() {
  const progress = useSyncStore(state => state.progress);
  if (!progress) {
    return null;
  }
  const label = formatSyncProgress(progress);
  return (
    <Column gap="sm">
      {progress.phase === 'push' && (
        <ProgressBar
          label={label}
          fraction={progress.recordCount / progress.totalCount}
        />
      )}
      <Text variant="label" isSecondary>
        {label}
      </Text>
    </Column>
  );
}
