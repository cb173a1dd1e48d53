import {TIME_CATEGORIES} from '@bladetime/core';
import {Button} from '@components/atoms/Button';
import {DividedList} from '@components/molecules/ListCard';
import {DiscardDialog} from '@components/organisms/DiscardDialog';
import {Sheet} from '@components/organisms/Sheet';
import {useOpeningTotalEditor} from '@hooks/planning/useOpeningTotalEditor';
import type {AirframeTotal} from '@hooks/planning/useOpeningTotals';
import {DeleteButton} from '@screens/shared/DeleteButton';
import {useIsCompact} from '@theme/useIsCompact';
import {useTranslation} from 'react-i18next';
import {
  AsOfDateField,
  DurationField,
  InstrumentSwitch,
  LiveTotal,
} from './totalFields';

interface OpeningTotalSheetProps {
  isVisible: boolean;
  airframeTotal: AirframeTotal;
  onClose(): void;
}

export function OpeningTotalSheet({
  isVisible,
  airframeTotal: {airframeName, openingTotal, isSaved},
  onClose,
}: OpeningTotalSheetProps) {
  const {t} = useTranslation();
  // A small phone has no room to pin the total above the keyboard.
  const isCompact = useIsCompact();
  const {control, save, deleteRecord, discardGuard} = useOpeningTotalEditor(
    openingTotal,
    onClose,
  );

  return (
    <Sheet
      isVisible={isVisible}
      title={t('planning.totalEditor.title')}
      subtitle={airframeName}
      onClose={discardGuard.requestClose}
      headerAction={
        isSaved && (
          <DeleteButton
            title={t('planning.totalEditor.deleteTitle', {
              airframe: airframeName,
            })}
            message={t('planning.totalEditor.deleteMessage')}
            confirmLabel={t('planning.totalEditor.delete')}
            onDelete={deleteRecord}
          />
        )
      }
      footer={
        <>
          {!isCompact && <LiveTotal control={control} />}
          <Button
            label={t('planning.totalEditor.save')}
            isBusy={save.isBusy}
            onPress={save.run}
          />
        </>
      }>
      <AsOfDateField control={control} airframeId={openingTotal.airframeId} />
      <DividedList>
        <InstrumentSwitch control={control} />
        {TIME_CATEGORIES.map(category => (
          <DurationField key={category} control={control} category={category} />
        ))}
      </DividedList>
      {isCompact && <LiveTotal control={control} />}
      <DiscardDialog {...discardGuard.dialogProps} />
    </Sheet>
  );
}
