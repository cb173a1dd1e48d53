import {AccountScreen} from '@screens/AccountScreen/AccountScreen';
import {ChangePasswordScreen} from '@screens/ChangePasswordScreen/ChangePasswordScreen';
import {DeleteAccountScreen} from '@screens/DeleteAccountScreen/DeleteAccountScreen';
import {NewRecoveryCodeScreen} from '@screens/NewRecoveryCodeScreen/NewRecoveryCodeScreen';
import type {RouteTable} from './routeTable';

export type AccountParams = {
  Account: undefined;
  ChangePassword: undefined;
  NewRecoveryCode: undefined;
  /** The initial position of the screen's switch. */
  DeleteAccount: {shouldKeepLogbook: boolean};
};

export const accountRoutes: RouteTable<AccountParams> = {
  Account: AccountScreen,
  ChangePassword: ChangePasswordScreen,
  NewRecoveryCode: NewRecoveryCodeScreen,
  DeleteAccount: DeleteAccountScreen,
};
