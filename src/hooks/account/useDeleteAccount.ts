import {passwordConfirmationSchema} from '@bladetime/core';
import {useShowToast} from '@components/organisms/Toast';
import {useRequestForm} from '@hooks/useRequestForm';
import {useRuntime} from '@hooks/useRuntime';
import {t} from '@i18n/i18n';
import {useRouteParams, useStackNavigation} from '@navigation/navigationHooks';
import {useState} from 'react';
import {Keyboard} from 'react-native';

export function useDeleteAccount() {
  const {session} = useRuntime();
  const navigation = useStackNavigation();
  const showToast = useShowToast();
  const params = useRouteParams<'DeleteAccount'>();
  const [shouldKeepLogbook, setShouldKeepLogbook] = useState(
    params.shouldKeepLogbook,
  );
  const [isConfirming, setIsConfirming] = useState(false);

  const requestForm = useRequestForm({
    schema: passwordConfirmationSchema,
    defaultValues: {password: ''},
    async sendValues({password}) {
      setIsConfirming(false);
      await session.deleteAccount(password, {shouldKeepLogbook});
      showToast(t('account.deleteAccount.success'));
      if (shouldKeepLogbook && navigation.isFocused()) {
        navigation.popTo('Tabs', {screen: 'Settings'});
      }
    },
  });

  const requestConfirmation = requestForm.form.handleSubmit(() => {
    Keyboard.dismiss();
    setIsConfirming(true);
  });

  return {
    ...requestForm,
    shouldKeepLogbook,
    setShouldKeepLogbook,
    isConfirming,
    requestConfirmation: () => requestConfirmation(),
    cancelConfirmation: () => setIsConfirming(false),
  };
}
