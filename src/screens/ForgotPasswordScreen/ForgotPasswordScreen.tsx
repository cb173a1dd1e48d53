import {useRouteParams} from '@navigation/navigationHooks';
import {SignInForm} from '@screens/shared/account/SignInForm';

export function ForgotPasswordScreen() {
  return (
    <SignInForm
      mode="recover"
      initialValues={useRouteParams<'ForgotPassword'>()}
    />
  );
}
