import {formatDate, getNextDueDate} from '@bladetime/core';
import {ListCard} from '@components/molecules/ListCard';
import {ListRow} from '@components/molecules/ListRow';
import {faClock} from '@fortawesome/free-solid-svg-icons/faClock';
import {faLock} from '@fortawesome/free-solid-svg-icons/faLock';
import {faRepeat} from '@fortawesome/free-solid-svg-icons/faRepeat';
import {faUsers} from '@fortawesome/free-solid-svg-icons/faUsers';
import type {DeadlineEntry} from '@hooks/planning/useDeadlineEntries';
import {formatRepeatInterval} from '@screens/shared/deadlines/mappers';
import {RemindersRow} from '@screens/shared/reminders/RemindersRow';
import {useTranslation} from 'react-i18next';

export function DeadlineSettings({deadline, item}: DeadlineEntry) {
  const {t} = useTranslation();
  const nextDueDate = getNextDueDate(deadline);
  return (
    <ListCard>
      <ListRow
        icon={faClock}
        title={t('planning.deadlineDetail.amber', {count: deadline.amberDays})}
        subtitle={
          item.amberStartDate &&
          t('planning.deadlineDetail.amberFrom', {
            date: formatDate(item.amberStartDate),
          })
        }
      />
      <ListRow
        icon={faRepeat}
        title={formatRepeatInterval(deadline)}
        subtitle={
          nextDueDate === null
            ? t('planning.deadlineDetail.finishes')
            : t('planning.deadlineDetail.nextDue', {
                date: formatDate(nextDueDate),
              })
        }
      />
      {deadline.isPrivate ? (
        <ListRow
          icon={faLock}
          title={t('planning.deadlines.private')}
          subtitle={t('planning.deadlineDetail.privateHint')}
        />
      ) : (
        <ListRow
          icon={faUsers}
          title={t('planning.deadlineDetail.shared')}
          subtitle={t('planning.deadlineDetail.sharedHint')}
        />
      )}
      <RemindersRow />
    </ListCard>
  );
}
