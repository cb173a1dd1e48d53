import {
  createDefaultDeadline,
  type Deadline,
  type DeadlineDraft,
} from '@bladetime/core';
import {Button} from '@components/atoms/Button';
import {Column} from '@components/atoms/Stack';
import {Text} from '@components/atoms/Text';
import {ScreenHeader} from '@components/molecules/ScreenHeader';
import {SummaryCard} from '@components/molecules/SummaryCard';
import {ScrollScreen} from '@components/templates/ScrollScreen';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {useCurrencyContext} from '@hooks/currency/useCurrencyContext';
import {useDeadlineEntries} from '@hooks/planning/useDeadlineEntries';
import {useRecordModal} from '@hooks/useRecordModal';
import {useRefreshControl} from '@hooks/useRefreshControl';
import {useStackNavigation} from '@navigation/navigationHooks';
import {DeadlineSheet} from '@screens/shared/deadlines/DeadlineSheet';
import {MarkDoneDialog} from '@screens/shared/deadlines/MarkDoneDialog';
import {useTranslation} from 'react-i18next';
import {v4 as generateUuid} from 'uuid';
import {DeadlineCard} from './partials/DeadlineCard';
import {SuggestionList} from './partials/SuggestionList';

export function DeadlinesScreen() {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const refreshControl = useRefreshControl();
  const context = useCurrencyContext();
  const entries = useDeadlineEntries();
  const editor = useRecordModal<DeadlineDraft>();
  const doneDialog = useRecordModal<Deadline>();

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title={t('planning.deadlines.title')}
          onBack={navigation.goBack}
        />
      }
      footer={
        <Button
          icon={faPlus}
          label={t('planning.deadlines.add')}
          onPress={() =>
            editor.open(createDefaultDeadline(generateUuid(), context))
          }
        />
      }
      refreshControl={refreshControl}>
      {entries.length === 0 && (
        <SummaryCard>
          <Column gap="xs">
            <Text variant="figure">{t('planning.deadlines.introTitle')}</Text>
            <Text isSecondary>{t('planning.deadlines.introMessage')}</Text>
          </Column>
        </SummaryCard>
      )}
      {entries.map(entry => (
        <DeadlineCard
          key={entry.deadline.id}
          entry={entry}
          onMarkDone={doneDialog.open}
        />
      ))}
      <SuggestionList onSelect={editor.open} />
      {editor.record && (
        <DeadlineSheet
          key={editor.key}
          isVisible={editor.isVisible}
          deadline={editor.record}
          onClose={editor.close}
        />
      )}
      {doneDialog.record && (
        <MarkDoneDialog
          isVisible={doneDialog.isVisible}
          deadline={doneDialog.record}
          onClose={doneDialog.close}
        />
      )}
    </ScrollScreen>
  );
}
