import {MAX_AIRFRAME_NAME_LENGTH} from '@bladetime/core';
import {Button} from '@components/atoms/Button';
import {Dialog} from '@components/organisms/Dialog';
import {DiscardDialog} from '@components/organisms/DiscardDialog';
import {Sheet} from '@components/organisms/Sheet';
import {faCodeMerge} from '@fortawesome/free-solid-svg-icons/faCodeMerge';
import {useAirframeEditor} from '@hooks/settings/useAirframeEditor';
import type {AirframeSummary} from '@hooks/settings/useAirframeSummaries';
import {ControlledTextField} from '@screens/shared/ControlledTextField';
import {DeleteButton} from '@screens/shared/DeleteButton';
import {useTranslation} from 'react-i18next';
import {formatRecordCounts} from '../mappers';

interface AirframeSheetProps {
  isVisible: boolean;
  summary: AirframeSummary;
  onClose(): void;
}

export function AirframeSheet({
  isVisible,
  summary,
  onClose,
}: AirframeSheetProps) {
  const {t} = useTranslation();
  const {airframe, flightCount} = summary;
  const editor = useAirframeEditor(airframe, onClose);
  const {rename, discardGuard, mergeTargetName} = editor;
  const mergeNames = {source: airframe.name, target: mergeTargetName ?? ''};

  return (
    <Sheet
      isVisible={isVisible}
      title={t('settings.airframes.editTitle')}
      subtitle={formatRecordCounts(summary)}
      onClose={discardGuard.requestClose}
      headerAction={
        <DeleteButton
          title={t('settings.airframes.deleteTitle', {name: airframe.name})}
          message={t('settings.airframes.deleteMessage', {count: flightCount})}
          confirmLabel={t('settings.airframes.delete')}
          onDelete={editor.deleteAirframe}
        />
      }
      footer={
        <Button
          label={t('settings.airframes.rename')}
          isBusy={rename.isBusy}
          onPress={editor.submitName}
        />
      }>
      <ControlledTextField
        control={editor.control}
        name="name"
        label={t('settings.airframes.name')}
        hint={t('settings.airframes.renameHint')}
        invalidMessage={t('settings.airframes.nameError', {
          max: MAX_AIRFRAME_NAME_LENGTH,
        })}
        maxLength={MAX_AIRFRAME_NAME_LENGTH}
        autoCapitalize="characters"
        onSubmitEditing={editor.submitName}
      />
      <Dialog
        isVisible={mergeTargetName !== null}
        tone="amber"
        icon={faCodeMerge}
        title={t('settings.airframes.mergeTitle', mergeNames)}
        message={t('settings.airframes.mergeMessage', mergeNames)}
        actions={[
          {
            label: t('settings.airframes.merge'),
            isBusy: rename.isBusy,
            onPress: () => rename.run(mergeNames.target),
          },
        ]}
        onCancel={editor.cancelMerge}
      />
      <DiscardDialog {...discardGuard.dialogProps} />
    </Sheet>
  );
}
