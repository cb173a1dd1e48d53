import {buildChangePasswordRequest} from '@api/accountRequests';
import {changePasswordRequestSchema} from '@bladetime/core';
import {useShowToast} from '@components/organisms/Toast';
import {useRequestForm} from '@hooks/useRequestForm';
import {useRuntime} from '@hooks/useRuntime';
import {t} from '@i18n/i18n';
import {useStackNavigation} from '@navigation/navigationHooks';

export function useChangePassword() {
  const {session} = useRuntime();
  const navigation = useStackNavigation();
  const showToast = useShowToast();

  return useRequestForm({
    schema: changePasswordRequestSchema,
    defaultValues: {password: '', newPassword: ''},
    async sendValues(values) {
      await session
        .getConnection()
        .sendRequest(buildChangePasswordRequest(values));
      showToast(t('account.changePassword.success'));
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
  });
}
