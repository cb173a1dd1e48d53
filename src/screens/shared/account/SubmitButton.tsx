import {Button, type ButtonProps} from '@components/atoms/Button';
import {FieldError} from '@components/atoms/FieldError';

/** The footer of an account form. The request's error is shown here, so that it is never scrolled out of view. */
export function SubmitButton({
  error,
  ...buttonProps
}: ButtonProps & {error?: string}) {
  return (
    <>
      <FieldError message={error} />
      <Button {...buttonProps} />
    </>
  );
}
