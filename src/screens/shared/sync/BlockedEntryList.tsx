import {getRecordKey, toRecordChange} from '@bladetime/core';
import {DividedList} from '@components/molecules/ListCard';
import {ListRow} from '@components/molecules/ListRow';
import {faCodeCompare} from '@fortawesome/free-solid-svg-icons/faCodeCompare';
import {faPenToSquare} from '@fortawesome/free-solid-svg-icons/faPenToSquare';
import {faTrash} from '@fortawesome/free-solid-svg-icons/faTrash';
import {useBlockedEntries} from '@hooks/sync/useBlockedEntries';
import {useLogbook} from '@hooks/useLogbook';
import {useTranslation} from 'react-i18next';
import {formatRecordName} from './recordNames';

const MAX_REJECTED_ROW_COUNT = 10;

/** The conflicts and rejected records. `onLeave` is called before a row opens something else. */
export function BlockedEntryList({onLeave}: {onLeave(): void}) {
  const {t} = useTranslation();
  const airframeNames = useLogbook(state => state.airframeNames);
  const {conflictCount, rejectedEntries, reviewConflicts, openRecord} =
    useBlockedEntries();
  const hiddenCount = rejectedEntries.length - MAX_REJECTED_ROW_COUNT;

  const createPressHandler = (action: () => void) => () => {
    onLeave();
    action();
  };

  return (
    <DividedList>
      {conflictCount > 0 && (
        <ListRow
          icon={faCodeCompare}
          title={t('account.sync.conflicts', {count: conflictCount})}
          subtitle={t('account.sync.conflictsHint')}
          onPress={createPressHandler(reviewConflicts)}
        />
      )}
      {rejectedEntries.slice(0, MAX_REJECTED_ROW_COUNT).map(entry => {
        const {id, deleted} = entry.stored.record;
        return (
          <ListRow
            key={getRecordKey(entry.type, id)}
            icon={deleted ? faTrash : faPenToSquare}
            title={formatRecordName(
              toRecordChange(entry.type, entry.stored.record),
              airframeNames,
            )}
            subtitle={t(
              `account.sync.${deleted ? 'rejectedDeleteHint' : 'rejectedHint'}`,
            )}
            onPress={
              deleted ? undefined : createPressHandler(() => openRecord(entry))
            }
          />
        );
      })}
      {hiddenCount > 0 && (
        <ListRow title={t('account.sync.moreRejected', {count: hiddenCount})} />
      )}
    </DividedList>
  );
}
