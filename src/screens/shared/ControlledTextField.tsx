import {TextField, type TextFieldProps} from '@components/molecules/TextField';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

interface ControlledTextFieldProps<
  Values extends FieldValues,
  Output,
> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** Shown in place of the schema's message while the field is invalid. */
  invalidMessage: string;
}

/** A text field bound to a react-hook-form value. */
export function ControlledTextField<Values extends FieldValues, Output>({
  control,
  name,
  invalidMessage,
  ...fieldProps
}: ControlledTextFieldProps<Values, Output>) {
  const {field, fieldState} = useController({control, name});
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      error={fieldState.invalid ? invalidMessage : null}
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="done"
      onChangeText={field.onChange}
      {...fieldProps}
    />
  );
}
