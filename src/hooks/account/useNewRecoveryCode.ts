import {buildRecoveryCodeRequest} from '@api/accountRequests';
import {passwordConfirmationSchema} from '@bladetime/core';
import {useRuntime} from '@hooks/useRuntime';
import {useStackNavigation} from '@navigation/navigationHooks';
import {useAccountForm} from './useAccountForm';

export function useNewRecoveryCode() {
  const {session, syncStore} = useRuntime();
  const navigation = useStackNavigation();

  return useAccountForm({
    schema: passwordConfirmationSchema,
    defaultValues: {password: ''},
    async sendValues({password}) {
      syncStore.setState(
        await session
          .getConnection()
          .sendRequest(buildRecoveryCodeRequest({password})),
      );
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
  });
}
