import type {Deadline} from '@bladetime/core';
import {Button} from '@components/atoms/Button';
import {Chip} from '@components/atoms/Chip';
import {EmptyState} from '@components/molecules/EmptyState';
import {ScreenHeader} from '@components/molecules/ScreenHeader';
import {ScrollScreen} from '@components/templates/ScrollScreen';
import {faCalendarCheck} from '@fortawesome/free-solid-svg-icons/faCalendarCheck';
import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {useDeadlineEntries} from '@hooks/planning/useDeadlineEntries';
import {useRecordModal} from '@hooks/useRecordModal';
import {useRouteParams, useStackNavigation} from '@navigation/navigationHooks';
import {DeadlineSheet} from '@screens/shared/deadlines/DeadlineSheet';
import {MarkDoneDialog} from '@screens/shared/deadlines/MarkDoneDialog';
import {useTranslation} from 'react-i18next';
import {DeadlineSettings} from './partials/DeadlineSettings';
import {DeadlineStatusCard} from './partials/DeadlineStatusCard';

export function DeadlineDetailScreen() {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const {deadlineId} = useRouteParams<'DeadlineDetail'>();
  const entry = useDeadlineEntries().find(({item}) => item.id === deadlineId);
  const editor = useRecordModal<Deadline>();
  const doneDialog = useRecordModal<Deadline>();

  function goBackIfDeleted() {
    if (!entry) {
      navigation.goBack();
    }
  }

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title={entry?.deadline.name ?? t('planning.deadlineDetail.title')}
          onBack={navigation.goBack}>
          {entry && (
            <Chip
              isAction
              label={t('common.edit')}
              onPress={() => editor.open(entry.deadline)}
            />
          )}
        </ScreenHeader>
      }
      footer={
        entry && (
          <Button
            icon={faCheck}
            label={t('planning.markDone.action')}
            onPress={() => doneDialog.open(entry.deadline)}
          />
        )
      }>
      {entry ? (
        <>
          <DeadlineStatusCard {...entry} />
          <DeadlineSettings {...entry} />
        </>
      ) : (
        <EmptyState
          icon={faCalendarCheck}
          title={t('planning.deadlineDetail.deletedTitle')}
          message={t('planning.deadlineDetail.deletedMessage')}
          actions={[{label: t('common.close'), onPress: navigation.goBack}]}
        />
      )}
      {editor.record && (
        <DeadlineSheet
          key={editor.key}
          isVisible={editor.isVisible}
          deadline={editor.record}
          onClose={editor.close}
          onHidden={goBackIfDeleted}
        />
      )}
      {doneDialog.record && (
        <MarkDoneDialog
          isVisible={doneDialog.isVisible}
          deadline={doneDialog.record}
          onClose={doneDialog.close}
          onHidden={goBackIfDeleted}
        />
      )}
    </ScrollScreen>
  );
}
