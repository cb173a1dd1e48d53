import {zodResolver} from '@hookform/resolvers/zod';
import {useAsyncAction} from '@hooks/useAsyncAction';
import {useForm, type DefaultValues} from 'react-hook-form';
import {Keyboard} from 'react-native';
import type {z} from 'zod';
import {describeRequestError} from './describeRequestError';

interface AccountFormOptions<Values, Parameters extends unknown[]> {
  schema: z.ZodType<Values, Values>;
  defaultValues: DefaultValues<Values>;
  sendValues(values: Values, ...parameters: Parameters): Promise<void> | void;
  describeError?(error: unknown): string;
}

/** A form that is sent to the server. A failure is shown inline and the values stay. */
export function useAccountForm<
  Values extends Record<string, string>,
  Parameters extends unknown[] = [],
>({
  schema,
  defaultValues,
  sendValues,
  describeError = describeRequestError,
}: AccountFormOptions<Values, Parameters>) {
  const form = useForm<Values>({resolver: zodResolver(schema), defaultValues});

  const submit = useAsyncAction((...parameters: Parameters) =>
    form.handleSubmit(async values => {
      Keyboard.dismiss();
      try {
        await sendValues(values, ...parameters);
      } catch (error) {
        form.setError('root', {message: describeError(error)});
      }
    })(),
  );

  return {form, submit, requestError: form.formState.errors.root?.message};
}
