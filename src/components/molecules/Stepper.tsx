import {FieldError} from '@components/atoms/FieldError';
import {Icon} from '@components/atoms/Icon';
import {IconButton} from '@components/atoms/IconButton';
import {Column, Row} from '@components/atoms/Stack';
import {Text} from '@components/atoms/Text';
import {Touchable} from '@components/atoms/Touchable';
import {faChevronDown} from '@fortawesome/free-solid-svg-icons/faChevronDown';
import {faChevronUp} from '@fortawesome/free-solid-svg-icons/faChevronUp';
import {faMinus} from '@fortawesome/free-solid-svg-icons/faMinus';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {size, spacing} from '@theme/tokens';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {NumberInput, type NumberInputProps} from './NumberInput';

const MIN_LABEL_WIDTH = 90;

interface StepperProps extends Omit<NumberInputProps, 'onRejectionChange'> {
  /** `min` and `max` limit the buttons. A typed value passes through, for the form to validate. */
  min?: number;
  max: number;
  step?: number;
  error?: string | null;
  /** Displayed instead of `label`, which screen readers still read. */
  visibleLabel?: string;
  /** Makes the label a button. */
  labelAction?: {
    accessibilityLabel: string;
    isExpanded: boolean;
    onPress(): void;
  };
  /** Shown under the row. */
  children?: ReactNode;
}

/** A labelled number with minus and plus buttons and keypad entry. */
export function Stepper({
  min = 0,
  max,
  step = 1,
  error,
  visibleLabel,
  labelAction,
  children,
  ...inputProps
}: StepperProps) {
  const {label, value, format, onChange} = inputProps;
  const {t} = useTranslation();
  const [isInputRejected, setIsInputRejected] = useState(false);
  const labelStyle = [
    styles.label,
    {flexBasis: MIN_LABEL_WIDTH * useWindowDimensions().fontScale},
  ];
  const labelText = (
    <Text variant="rowTitle" style={styles.labelText}>
      {visibleLabel ?? label}
    </Text>
  );
  const changeBy = (delta: number) =>
    onChange(Math.min(Math.max(value + delta, min), max));

  return (
    <Column gap="xs" style={styles.stepper}>
      <Row isWrapping justify="flex-end">
        {labelAction ? (
          <Touchable
            aria-label={labelAction.accessibilityLabel}
            aria-expanded={labelAction.isExpanded}
            onPress={() => labelAction.onPress()}
            style={labelStyle}>
            <Row gap="sm">
              {labelText}
              <Icon
                icon={labelAction.isExpanded ? faChevronUp : faChevronDown}
                color="textSecondary"
                size={11}
              />
            </Row>
          </Touchable>
        ) : (
          <View style={labelStyle}>{labelText}</View>
        )}
        <Row gap="xs">
          <IconButton
            icon={faMinus}
            label={t('common.decrease', {label})}
            color="link"
            shape="field"
            isDisabled={value <= min}
            onPress={() => changeBy(-step)}
          />
          <NumberInput onRejectionChange={setIsInputRejected} {...inputProps} />
          <IconButton
            icon={faPlus}
            label={t('common.increase', {label})}
            color="link"
            shape="field"
            isDisabled={value >= max}
            onPress={() => changeBy(step)}
          />
        </Row>
      </Row>
      {children}
      <FieldError
        message={isInputRejected ? t(`common.numberFormat.${format}`) : error}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  stepper: {paddingVertical: spacing.sm - 2},
  label: {
    flexGrow: 1,
    minHeight: size.touchTarget,
    justifyContent: 'center',
    paddingRight: spacing.xs,
  },
  labelText: {flexShrink: 1},
});
