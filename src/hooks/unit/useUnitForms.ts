import {hasErrorCode} from '@api/ApiError';
import {
  createUnitRequestSchema,
  JOIN_CODE_LENGTH,
  joinUnitRequestSchema,
} from '@bladetime/core';
import {useShowToast} from '@components/organisms/Toast';
import {useProfile} from '@hooks/useProfile';
import {useRequestForm} from '@hooks/useRequestForm';
import {useRuntime} from '@hooks/useRuntime';
import {t} from '@i18n/i18n';
import {useStackNavigation} from '@navigation/navigationHooks';
import {z} from 'zod';
import {describeUnitError} from './describeUnitError';

const joinFormSchema = z.object({
  code: joinUnitRequestSchema.shape.code
    .overwrite(code => code.replace(/[\s-]/g, ''))
    .length(JOIN_CODE_LENGTH),
});
const createFormSchema = createUnitRequestSchema.pick({name: true});

export function useJoinUnitForm() {
  const {unitActions} = useRuntime();
  const {initials, rank} = useProfile();
  const showToast = useShowToast();
  const joinForm = useRequestForm({
    schema: joinFormSchema,
    defaultValues: {code: ''},
    describeError: describeUnitError,
    async sendValues({code}): Promise<void> {
      try {
        await unitActions.joinUnit({code, initials, rank});
        showToast(t('unit.join.done'));
      } catch (error) {
        if (!hasErrorCode(error, 'codeNotFound')) {
          throw error;
        }
        joinForm.form.setError('code', {type: 'codeNotFound'});
      }
    },
  });
  const isCodeNotFound =
    joinForm.form.formState.errors.code?.type === 'codeNotFound';
  return {
    ...joinForm,
    invalidMessage: t(
      isCodeNotFound ? 'unit.errors.codeNotFound' : 'unit.join.invalid',
    ),
  };
}

export function useCreateUnitForm() {
  const {unitActions} = useRuntime();
  const {initials, rank} = useProfile();
  const navigation = useStackNavigation();
  return useRequestForm({
    schema: createFormSchema,
    defaultValues: {name: ''},
    describeError: describeUnitError,
    async sendValues({name}) {
      await unitActions.createUnit({name, initials, rank});
      if (navigation.isFocused()) {
        navigation.navigate('UnitBoard');
      }
    },
  });
}
