import {Chip} from '@components/atoms/Chip';
import type {ReactNode} from 'react';
import {ChipGroup} from './ChipGroup';
import type {Option} from './option';

interface RadioChipsProps<Value> {
  /** Read by screen readers; not displayed. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
  /** Extra chips after the options, such as "Other…". */
  children?: ReactNode;
}

export function RadioChips<Value>({
  label,
  options,
  value,
  onChange,
  children,
}: RadioChipsProps<Value>) {
  return (
    <ChipGroup role="radiogroup" aria-label={label}>
      {options.map(option => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
      {children}
    </ChipGroup>
  );
}
