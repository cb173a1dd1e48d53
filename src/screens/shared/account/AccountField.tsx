import {TextField, type TextFieldProps} from '@components/molecules/TextField';
import {
  useController,
  type Control,
  type FieldValues,
  type Path,
} from 'react-hook-form';

export interface AccountFieldProps<
  Values extends FieldValues,
> extends TextFieldProps {
  control: Control<Values>;
  name: Path<Values>;
  /** Shown when the value fails its schema. */
  invalidMessage: string;
}

/** A field of an account form. The keyboard never corrects or capitalizes it by default. */
export function AccountField<Values extends FieldValues>({
  control,
  name,
  invalidMessage,
  ...fieldProps
}: AccountFieldProps<Values>) {
  const {field, fieldState} = useController({control, name});
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.invalid ? invalidMessage : null}
      autoCapitalize="none"
      autoCorrect={false}
      submitBehavior={
        fieldProps.returnKeyType === 'next' ? 'submit' : 'blurAndSubmit'
      }
      {...fieldProps}
    />
  );
}
