import type {AccountRepository} from '../../../server/src/repositories/types';
import {deleteRows, updateRow, type Tables} from './tables';

export function createAccountRepository(
  tables: Tables,
  userId: string,
): AccountRepository {
  const {accountsById, userIdsByEmail, tokensByHash} = tables;
  return {
    async createAccount(account) {
      if (userIdsByEmail.has(account.email)) {
        return false;
      }
      userIdsByEmail.set(account.email, userId);
      accountsById.set(userId, {...account, id: userId, cursor: 0});
      return true;
    },
    lockAccount: async () => accountsById.get(userId),
    updateCredentials: async credentials =>
      updateRow(accountsById, userId, credentials),
    async deleteAccount() {
      accountsById.delete(userId);
      deleteRows(userIdsByEmail, id => id === userId);
      deleteRows(tokensByHash, token => token.userId === userId);
      tables.recordsByUserId.delete(userId);
      tables.membershipsByUserId.delete(userId);
    },
    async createToken(tokenHash, expiresAt) {
      tokensByHash.set(tokenHash, {userId, expiresAt});
    },
    extendToken: async (tokenHash, expiresAt) =>
      updateRow(tokensByHash, tokenHash, {expiresAt}),
    async deleteToken(tokenHash) {
      tokensByHash.delete(tokenHash);
    },
    deleteOtherTokens: async retainedTokenHash =>
      deleteRows(
        tokensByHash,
        (token, tokenHash) =>
          token.userId === userId && tokenHash !== retainedTokenHash,
      ),
  };
}
