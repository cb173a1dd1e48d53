import type {Backup, RestorePlan} from '@bladetime/core';
import {Button} from '@components/atoms/Button';
import {Callout} from '@components/molecules/Callout';
import {DividedList} from '@components/molecules/ListCard';
import {ListRow} from '@components/molecules/ListRow';
import {ProgressStatus} from '@components/molecules/ProgressStatus';
import {SwitchRow} from '@components/molecules/SwitchRow';
import {Sheet} from '@components/organisms/Sheet';
import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {faCodeCompare} from '@fortawesome/free-solid-svg-icons/faCodeCompare';
import {faMobileScreen} from '@fortawesome/free-solid-svg-icons/faMobileScreen';
import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {faTrash} from '@fortawesome/free-solid-svg-icons/faTrash';
import {formatChangeCount} from '@hooks/backup/describeRestoreResult';
import {useLogbook} from '@hooks/useLogbook';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {describeBackup, describeRestoreConflicts} from '../mappers';

const EFFECT_ICONS = [
  ['added', faPlus],
  ['updated', faPen],
  ['deleted', faTrash],
  ['unchanged', faCheck],
  ['newerLocally', faMobileScreen],
] as const;

interface RestoreSheetProps {
  backup: Backup;
  plan: RestorePlan;
  isVisible: boolean;
  isBusy: boolean;
  saveFraction: number | null;
  onConfirm(overwritesConflicts: boolean): void;
  onClose(): void;
  onHidden(): void;
}

export function RestoreSheet({
  backup,
  plan,
  isBusy,
  saveFraction,
  onConfirm,
  ...sheetProps
}: RestoreSheetProps) {
  const {t} = useTranslation();
  const airframeNames = useLogbook(state => state.airframeNames);
  const [overwritesConflicts, setOverwritesConflicts] = useState(false);
  const hasChanges =
    Boolean(plan.added ?? plan.updated ?? plan.deleted) || overwritesConflicts;
  return (
    <Sheet
      title={t('reports.restore.title')}
      subtitle={describeBackup(backup)}
      footer={
        hasChanges ? (
          <>
            <ProgressStatus
              label={t('reports.restore.progress.saving')}
              fraction={saveFraction}
            />
            <Button
              label={t('reports.restore.confirm')}
              isBusy={isBusy}
              onPress={() => onConfirm(overwritesConflicts)}
            />
          </>
        ) : (
          <Button
            variant="secondary"
            label={t('common.done')}
            onPress={sheetProps.onClose}
          />
        )
      }
      {...sheetProps}>
      {!hasChanges && !plan.conflict && (
        <Callout message={t('reports.restore.noChanges')} />
      )}
      <DividedList>
        {EFFECT_ICONS.map(([effect, icon]) => {
          const changes = plan[effect];
          return (
            changes && (
              <ListRow
                key={effect}
                icon={icon}
                isDestructive={effect === 'deleted'}
                title={formatChangeCount(changes)}
                subtitle={t(`reports.restore.effects.${effect}`)}
              />
            )
          );
        })}
      </DividedList>
      {plan.conflict && (
        <>
          <Callout
            tone="amber"
            icon={faCodeCompare}
            message={describeRestoreConflicts(plan.conflict, airframeNames)}
          />
          <SwitchRow
            title={t('reports.restore.useBackup', {
              count: plan.conflict.length,
            })}
            subtitle={t('reports.restore.useBackupHint')}
            isOn={overwritesConflicts}
            isDisabled={isBusy}
            onChange={setOverwritesConflicts}
          />
        </>
      )}
    </Sheet>
  );
}
