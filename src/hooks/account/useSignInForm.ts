import {
  buildLoginRequest,
  buildRecoverRequest,
  buildRegisterRequest,
  type SignInRequest,
} from '@api/accountRequests';
import {hasErrorCode} from '@api/ApiError';
import {parseServerUrl} from '@api/serverUrl';
import {
  loginRequestSchema,
  recoverRequestSchema,
  registerRequestSchema,
} from '@bladetime/core';
import {useShowToast} from '@components/organisms/Toast';
import {describeRequestError} from '@hooks/describeRequestError';
import {useLogbook} from '@hooks/useLogbook';
import {useRequestForm} from '@hooks/useRequestForm';
import {useRuntime} from '@hooks/useRuntime';
import {t} from '@i18n/i18n';
import {useStackNavigation} from '@navigation/navigationHooks';
import {AccountMismatchError} from '@sync/AccountSession';
import {useState} from 'react';
import {z} from 'zod';

export type SignInMode = 'login' | 'register' | 'recover';

function createSignInSchema(mode: SignInMode, isHttpAllowed: boolean) {
  return (mode === 'login' ? loginRequestSchema : registerRequestSchema).extend(
    {
      recoveryCode:
        mode === 'recover'
          ? recoverRequestSchema.shape.recoveryCode
          : z.string(),
      serverUrl: z
        .string()
        .refine(text => parseServerUrl(text, isHttpAllowed) !== null),
    },
  );
}

export type SignInValues = z.infer<ReturnType<typeof createSignInSchema>>;

function buildSignInRequest(
  mode: SignInMode,
  {email, password, recoveryCode}: SignInValues,
): SignInRequest {
  switch (mode) {
    case 'login':
      return buildLoginRequest({email, password});
    case 'register':
      return buildRegisterRequest({email, password});
    case 'recover':
      return buildRecoverRequest({email, recoveryCode, newPassword: password});
  }
}

export function useSignInForm(
  mode: SignInMode,
  initialValues?: Partial<SignInValues>,
) {
  const {services, session, logbook} = useRuntime();
  const navigation = useStackNavigation();
  const showToast = useShowToast();
  const account = useLogbook(state => state.account);
  const [isSwitchPending, setIsSwitchPending] = useState(false);

  function closeForm() {
    if (!logbook.getState().profile) {
      // That screen shows the first sync until the account's profile arrives.
      navigation.navigate('SignIn', undefined, {pop: true});
    } else if (navigation.isFocused()) {
      navigation.pop(mode === 'recover' ? 2 : 1);
    }
  }

  async function sendValues(
    values: SignInValues,
    options?: {canEraseLogbook: boolean},
  ) {
    setIsSwitchPending(false);
    try {
      await session.signIn(
        values.serverUrl,
        buildSignInRequest(mode, values),
        options,
      );
    } catch (error) {
      if (error instanceof AccountMismatchError) {
        return setIsSwitchPending(true);
      }
      throw error;
    }
    // The other modes end on the recovery code, which a toast would cover.
    if (mode === 'login') {
      showToast(t('account.form.success'));
    }
    closeForm();
  }

  const requestForm = useRequestForm({
    schema: createSignInSchema(mode, services.server.isHttpAllowed),
    defaultValues: {
      email: account?.email ?? '',
      password: '',
      recoveryCode: '',
      serverUrl: account?.serverUrl ?? services.server.defaultUrl ?? '',
      ...initialValues,
    },
    sendValues,
    describeError: error =>
      mode === 'recover' && hasErrorCode(error, 'invalidCredentials')
        ? t('account.errors.invalidRecoveryCode')
        : describeRequestError(error),
  });

  return {
    ...requestForm,
    isSwitchPending,
    cancelSwitch: () => setIsSwitchPending(false),
  };
}
