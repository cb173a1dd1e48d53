import type {AccountRepository} from '../types';
import type {Database} from './database';

export function createAccountRepository(
  transaction: Database,
  userId: string,
): AccountRepository {
  return {
    async createAccount(account) {
      const {numInsertedOrUpdatedRows} = await transaction
        .insertInto('accounts')
        .values({...account, id: userId})
        .onConflict(conflict => conflict.column('email').doNothing())
        .executeTakeFirst();
      return Boolean(numInsertedOrUpdatedRows);
    },
    // FOR UPDATE would also block foreign key checks, and deadlock with an ownership transfer.
    lockAccount: () =>
      transaction
        .selectFrom('accounts')
        .selectAll()
        .where('id', '=', userId)
        .forNoKeyUpdate()
        .executeTakeFirst(),
    async updateCredentials(credentials) {
      await transaction
        .updateTable('accounts')
        .set(credentials)
        .where('id', '=', userId)
        .execute();
    },
    async deleteAccount() {
      await transaction
        .deleteFrom('accounts')
        .where('id', '=', userId)
        .execute();
    },
    async createToken(tokenHash, expiresAt) {
      await transaction
        .insertInto('tokens')
        .values({tokenHash, userId, expiresAt})
        .execute();
    },
    async extendToken(tokenHash, expiresAt) {
      await transaction
        .updateTable('tokens')
        .set({expiresAt})
        .where('tokenHash', '=', tokenHash)
        .execute();
    },
    async deleteToken(tokenHash) {
      await transaction
        .deleteFrom('tokens')
        .where('tokenHash', '=', tokenHash)
        .execute();
    },
    async deleteOtherTokens(retainedTokenHash) {
      await transaction
        .deleteFrom('tokens')
        .where('userId', '=', userId)
        .where('tokenHash', '!=', retainedTokenHash)
        .execute();
    },
  };
}
