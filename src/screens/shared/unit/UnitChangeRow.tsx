import {ListRow} from '@components/molecules/ListRow';
import type {UnitChange} from '@hooks/unit/useUnitChange';
import {useTranslation} from 'react-i18next';
import {UNIT_CHANGE_STYLES} from './unitChangeStyles';

interface UnitChangeRowProps {
  change: UnitChange;
  onSelect(change: UnitChange): void;
}

export function UnitChangeRow({change, onSelect}: UnitChangeRowProps) {
  const {t} = useTranslation();
  const {icon, tone} = UNIT_CHANGE_STYLES[change.kind];
  return (
    <ListRow
      icon={icon}
      title={t(`unit.changes.${change.kind}.action`)}
      isDestructive={tone === 'red'}
      onPress={() => onSelect(change)}
    />
  );
}
