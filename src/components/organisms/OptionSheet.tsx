import {RadioIndicator} from '@components/atoms/RadioIndicator';
import {DividedList} from '@components/molecules/ListCard';
import {ListRow} from '@components/molecules/ListRow';
import type {Option} from '@components/molecules/option';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Sheet} from './Sheet';

interface OptionSheetProps<Value> {
  isVisible: boolean;
  title: string;
  subtitle?: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  /** Followed by `onClose`. */
  onSelect(value: Value): void;
  onClose(): void;
  /** Shown under the options. */
  children?: ReactNode;
}

/** A sheet for choosing one value. */
export function OptionSheet<Value>({
  options,
  value,
  onSelect,
  children,
  ...sheetProps
}: OptionSheetProps<Value>) {
  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup" aria-label={sheetProps.title}>
        <DividedList>
          {options.map(option => (
            <ListRow
              key={option.label}
              role="radio"
              aria-checked={option.value === value}
              title={option.label}
              subtitle={option.description}
              trailing={<RadioIndicator isSelected={option.value === value} />}
              onPress={() => {
                onSelect(option.value);
                sheetProps.onClose();
              }}
            />
          ))}
        </DividedList>
      </View>
      {children}
    </Sheet>
  );
}
