import {Dialog} from '@components/organisms/Dialog';
import type {useUnitChange} from '@hooks/unit/useUnitChange';
import {useTranslation} from 'react-i18next';
import {UNIT_CHANGE_STYLES} from './unitChangeStyles';
import {formatMemberName} from './unitMappers';

export function UnitChangeDialog({
  unitName,
  change,
  setChange,
  confirmChange,
  handleDialogHidden,
}: ReturnType<typeof useUnitChange>) {
  const {t} = useTranslation();
  // The default is never shown: a closing dialog keeps its last content.
  const kind = change?.kind ?? 'leave';
  const names = {
    unitName,
    memberName: change?.member ? formatMemberName(change.member) : '',
  };
  return (
    <Dialog
      {...UNIT_CHANGE_STYLES[kind]}
      isVisible={change !== null}
      title={t(`unit.changes.${kind}.title`, names)}
      message={t(`unit.changes.${kind}.message`, names)}
      actions={[
        {
          label: t(`unit.changes.${kind}.confirm`),
          isBusy: confirmChange.isBusy,
          onPress: confirmChange.run,
        },
      ]}
      onCancel={() => setChange(null)}
      onHidden={handleDialogHidden}
    />
  );
}
