import {buildRecoveryCodeRequest} from '@api/accountRequests';
import {passwordConfirmationSchema} from '@bladetime/core';
import {useRequestForm} from '@hooks/useRequestForm';
import {useRuntime} from '@hooks/useRuntime';
import {useStackNavigation} from '@navigation/navigationHooks';

export function useNewRecoveryCode() {
  const {session} = useRuntime();
  const navigation = useStackNavigation();

  return useRequestForm({
    schema: passwordConfirmationSchema,
    defaultValues: {password: ''},
    async sendValues({password}) {
      const {recoveryCode} = await session
        .getConnection()
        .sendRequest(buildRecoveryCodeRequest({password}));
      await session.setRecoveryCode(recoveryCode);
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
  });
}
