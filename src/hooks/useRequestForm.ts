import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, type DefaultValues} from 'react-hook-form';
import {Keyboard} from 'react-native';
import type {z} from 'zod';
import {describeRequestError} from './describeRequestError';
import {useAsyncAction} from './useAsyncAction';

interface RequestFormOptions<Values, Args extends unknown[]> {
  schema: z.ZodType<Values, Values>;
  defaultValues: DefaultValues<Values>;
  sendValues(values: Values, ...args: Args): Promise<void> | void;
  describeError?(error: unknown): string;
}

/** A form that is sent to the server. A failure is shown inline and the values stay. */
export function useRequestForm<
  Values extends Record<string, string>,
  Args extends unknown[] = [],
>({
  schema,
  defaultValues,
  sendValues,
  describeError = describeRequestError,
}: RequestFormOptions<Values, Args>) {
  const form = useForm<Values>({resolver: zodResolver(schema), defaultValues});

  const submit = useAsyncAction((...args: Args) =>
    form.handleSubmit(async values => {
      Keyboard.dismiss();
      try {
        await sendValues(values, ...args);
      } catch (error) {
        form.setError('root', {message: describeError(error)});
      }
    })(),
  );

  return {form, submit, requestError: form.formState.errors.root?.message};
}
