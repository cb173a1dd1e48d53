import type {PasswordHasher} from '../../server/src/security/passwordHasher';
import {computeSha256} from '../../server/src/security/secrets';

/** Replaces Argon2id in tests that sign in many times. */
export const fakePasswordHasher: PasswordHasher = {
  hashPassword: async password => computeSha256(password),
  verifyPassword: async (passwordHash, password) =>
    passwordHash === computeSha256(password),
};
