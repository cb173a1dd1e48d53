import {buildChangePasswordRequest} from '@api/accountRequests';
import {changePasswordRequestSchema} from '@bladetime/core';
import {useShowToast} from '@components/organisms/Toast';
import {useRuntime} from '@hooks/useRuntime';
import {t} from '@i18n/i18n';
import {useStackNavigation} from '@navigation/navigationHooks';
import {useAccountForm} from './useAccountForm';

export function useChangePassword() {
  const {session} = useRuntime();
  const navigation = useStackNavigation();
  const showToast = useShowToast();

  return useAccountForm({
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
