import {Chip} from '@components/atoms/Chip';
import type {IconDefinition} from '@components/atoms/Icon';
import type {Option} from '@components/molecules/option';
import {useState} from 'react';
import {OptionSheet} from './OptionSheet';

interface DropdownChipProps<Value> {
  /** The sheet's title, and the chip's label when no option has `value`. */
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  icon?: IconDefinition;
  /** Highlights the chip, for a filter that is in effect. */
  isActive?: boolean;
  onChange(value: Value): void;
}

/** A chip that shows the chosen option and opens a sheet of the others. */
export function DropdownChip<Value>({
  title,
  options,
  value,
  icon,
  isActive,
  onChange,
}: DropdownChipProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const label = options.find(option => option.value === value)?.label ?? title;
  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={`${title}: ${label}`}
        icon={icon}
        isDropdown
        isSelected={isActive}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        title={title}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
