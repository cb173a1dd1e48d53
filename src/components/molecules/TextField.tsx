import {FieldError} from '@components/atoms/FieldError';
import {Icon, type IconDefinition} from '@components/atoms/Icon';
import {Column, Row} from '@components/atoms/Stack';
import {Text} from '@components/atoms/Text';
import {useLayerColorNames} from '@theme/layer';
import {createThemedStyles, useColors} from '@theme/theme';
import {
  getMaxFontScale,
  radius,
  size,
  spacing,
  typography,
} from '@theme/tokens';
import {useState, type ReactNode, type Ref} from 'react';
import {TextInput, type TextInputProps} from 'react-native';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string | null;
  icon?: IconDefinition;
  /** An `IconButton` at the end of the field. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  icon,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const colors = useColors();
  const backgroundColor = colors[useLayerColorNames().control];
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Column gap="sm">
      {!isLabelHidden && (
        <Text aria-hidden variant="overline" isSecondary style={styles.note}>
          {label}
        </Text>
      )}
      <Row
        gap="sm"
        style={[
          styles.field,
          {backgroundColor},
          !trailing && styles.endPadding,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}>
        {icon && <Icon icon={icon} color="textSecondary" />}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={getMaxFontScale('rowTitle')}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.link}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {trailing}
      </Row>
      <FieldError message={error} />
      {hint !== undefined && (
        <Text variant="caption" isSecondary style={styles.note}>
          {hint}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: {
    minHeight: size.field,
    paddingLeft: spacing.md,
    borderRadius: radius.field,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  endPadding: {paddingRight: spacing.md},
  focused: {borderColor: colors.link},
  invalid: {borderColor: colors.redText},
  // The field's border shows focus, so the input needs no outline.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontSize: typography.rowTitle.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {minHeight: 2 * size.field, textAlignVertical: 'top'},
  note: {paddingHorizontal: spacing.xs},
}));
