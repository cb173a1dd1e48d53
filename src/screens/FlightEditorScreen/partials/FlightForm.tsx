import type {Draft, Flight} from '@bladetime/core';
import type {ButtonProps} from '@components/atoms/Button';
import {Chip} from '@components/atoms/Chip';
import {ButtonRow} from '@components/molecules/ButtonRow';
import {ScreenHeader} from '@components/molecules/ScreenHeader';
import {DiscardDialog} from '@components/organisms/DiscardDialog';
import {ScrollScreen} from '@components/templates/ScrollScreen';
import {faRotateLeft} from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import {faTrash} from '@fortawesome/free-solid-svg-icons/faTrash';
import type {FlightEntry} from '@hooks/flights/flightEntry';
import {useFieldScroll} from '@hooks/flights/useFieldScroll';
import {useFlightEditor} from '@hooks/flights/useFlightEditor';
import {DeleteFlightDialog} from '@screens/shared/DeleteFlightDialog';
import {spacing} from '@theme/tokens';
import {useHasLargeText} from '@theme/useHasLargeText';
import {useIsCompact} from '@theme/useIsCompact';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {DetailFields} from './DetailFields';
import {DurationFields} from './DurationFields';
import {EffectSummary} from './EffectSummary';
import {TotalCard} from './TotalCard';

interface FlightFormProps {
  entry: FlightEntry;
  onAddAnother(savedFlight: Draft<Flight>): void;
}

export function FlightForm({entry, onAddAnother}: FlightFormProps) {
  const {t} = useTranslation();
  const isCompact = useIsCompact();
  const hasLargeText = useHasLargeText();
  const {
    scrollRef,
    contentRef,
    registerAnchor,
    revealField,
    scrollToFirstError,
  } = useFieldScroll();
  const editor = useFlightEditor({
    entry,
    onAddAnother,
    onInvalid: scrollToFirstError,
  });
  const [isDeleteRequested, setIsDeleteRequested] = useState(false);
  const {control} = editor;
  const isEdit = entry.kind === 'edit';

  const saveButton: ButtonProps = {
    label: t('flights.editor.save'),
    isBusy: editor.isSaving,
    onPress: editor.saveAndClose,
  };
  const addAnotherButton: ButtonProps = {
    label: t(
      isCompact
        ? 'flights.editor.addAnotherShort'
        : 'flights.editor.addAnother',
    ),
    accessibilityLabel: t('flights.editor.addAnother'),
    variant: 'secondary',
    isDisabled: !editor.canAddAnother,
    onPress: editor.saveAndAddAnother,
  };

  return (
    <ScrollScreen
      scrollRef={scrollRef}
      header={
        <ScreenHeader
          title={t(
            isEdit ? 'flights.editor.editTitle' : 'flights.editor.newTitle',
          )}
          backKind="close"
          onBack={editor.closeEditor}>
          {isEdit && (
            <Chip
              label={t('common.delete')}
              icon={faTrash}
              tone="red"
              isLabelHidden={hasLargeText}
              onPress={() => setIsDeleteRequested(true)}
            />
          )}
          {!isEdit && editor.canRepeatLastFlight && (
            <Chip
              label={t('flights.editor.repeatLast')}
              icon={faRotateLeft}
              isAction
              isLabelHidden={hasLargeText}
              onPress={editor.repeatLastFlight}
            />
          )}
        </ScreenHeader>
      }
      footer={
        <>
          <EffectSummary control={control} openedFlight={entry.openedFlight} />
          <ButtonRow
            buttons={isEdit ? [saveButton] : [addAnotherButton, saveButton]}
          />
        </>
      }>
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <TotalCard control={control} hasDateShortcut={!isEdit} />
        <DurationFields
          control={control}
          initialCategory={entry.initialCategory}
          revealRow={revealField}
          registerAnchor={registerAnchor}
        />
        <DetailFields control={control} registerAnchor={registerAnchor} />
      </View>
      <DiscardDialog {...editor.discardDialogProps} />
      <DeleteFlightDialog
        flight={isDeleteRequested ? entry.openedFlight : null}
        onCancel={() => setIsDeleteRequested(false)}
        onDeleted={() => {
          setIsDeleteRequested(false);
          editor.closeAfterDeletion();
        }}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({content: {gap: spacing.cardGap}});
