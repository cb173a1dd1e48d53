import {formatDecimalHours} from '@bladetime/core';
import {createThemedStyles} from '@theme/theme';
import {getMaxFontScale, radius, size, typography} from '@theme/tokens';
import {useState} from 'react';
import {TextInput, useWindowDimensions} from 'react-native';

/** `hours` values are integer tenths, shown with one decimal. */
export type NumberFormat = 'hours' | 'integer';

const INPUT_PATTERNS: Record<NumberFormat, RegExp> = {
  hours: /^\d{0,5}([.,](\d0?)?)?$/,
  integer: /^\d{0,4}$/,
};

const DIGIT_WIDTH = 12;

function parseNumber(text: string, format: NumberFormat): number {
  const number = Number(`0${text.replace(',', '.')}`);
  return format === 'hours' ? Math.round(number * 10) : number;
}

export interface NumberInputProps {
  label: string;
  value: number;
  format: NumberFormat;
  /** Raised for a column of long values, so that its inputs have one width. */
  minWidthInDigits?: number;
  onChange(value: number): void;
  /** Called with true when a keystroke is refused, and with false once input is valid or ends. */
  onRejectionChange(isRejected: boolean): void;
  onFocus?(): void;
}

/** A number typed on the keypad. It reports every keystroke, so no value waits for a blur. */
export function NumberInput({
  label,
  value,
  format,
  minWidthInDigits = 5,
  onChange,
  onRejectionChange,
  onFocus,
}: NumberInputProps) {
  const styles = useStyles();
  const maxFontScale = getMaxFontScale('heading');
  const fontScale = Math.min(useWindowDimensions().fontScale, maxFontScale);
  const [isFocused, setIsFocused] = useState(false);
  const [typedText, setTypedText] = useState<string | null>(null);

  const formattedValue =
    format === 'hours' ? formatDecimalHours(value) : String(value);
  const text =
    typedText !== null && parseNumber(typedText, format) === value
      ? typedText
      : formattedValue;
  const width =
    Math.max(text.length + 1, minWidthInDigits) * DIGIT_WIDTH * fontScale;

  function handleChangeText(nextText: string) {
    const isValid = INPUT_PATTERNS[format].test(nextText);
    onRejectionChange(!isValid);
    if (isValid) {
      setTypedText(nextText);
      onChange(parseNumber(nextText, format));
    }
  }

  return (
    <TextInput
      aria-label={label}
      value={text}
      inputMode={format === 'hours' ? 'decimal' : 'numeric'}
      enterKeyHint="done"
      selectTextOnFocus
      maxFontSizeMultiplier={maxFontScale}
      onChangeText={handleChangeText}
      onFocus={() => {
        setIsFocused(true);
        onFocus?.();
      }}
      onBlur={() => {
        setIsFocused(false);
        setTypedText(null);
        onRejectionChange(false);
      }}
      style={[
        styles.input,
        {width},
        value === 0 && styles.zero,
        isFocused && styles.focused,
      ]}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  input: {
    minHeight: size.touchTarget,
    padding: 0,
    borderRadius: radius.tile,
    borderWidth: 1.5,
    borderColor: 'transparent',
    outlineStyle: 'solid',
    outlineWidth: 0,
    textAlign: 'center',
    fontSize: typography.heading.fontSize,
    fontWeight: typography.heading.fontWeight,
    fontVariant: ['tabular-nums'],
    color: colors.text,
  },
  zero: {color: colors.textSecondary, fontWeight: typography.body.fontWeight},
  focused: {borderColor: colors.link},
}));
