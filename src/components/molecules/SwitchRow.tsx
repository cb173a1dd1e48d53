import {SwitchIndicator} from '@components/atoms/SwitchIndicator';
import {ListRow, type ListRowProps} from './ListRow';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon'
> {
  isOn: boolean;
  isDisabled?: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({
  isOn,
  isDisabled,
  onChange,
  ...rowProps
}: SwitchRowProps) {
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      disabled={isDisabled}
      trailing={<SwitchIndicator isOn={isOn} />}
      onPress={() => onChange(!isOn)}
      {...rowProps}
    />
  );
}
