import {hash, verify} from '@node-rs/argon2';
import pLimit from 'p-limit';

export interface PasswordHasher {
  hashPassword(password: string): Promise<string>;
  verifyPassword(passwordHash: string, password: string): Promise<boolean>;
}

// The library's default algorithm is Argon2id. `memoryCost` is in KiB.
const ARGON2_OPTIONS = {memoryCost: 19_456, timeCost: 2, parallelism: 1};

// Hashing shares libuv's 4 threads with DNS lookups and database authentication. Unlimited, a
// burst of sign-ins would delay new database connections until they time out.
const limitConcurrency = pLimit(3);

/** Passwords are normalized because keyboards encode accented letters differently. */
export const argon2PasswordHasher: PasswordHasher = {
  hashPassword: password =>
    limitConcurrency(() => hash(password.normalize('NFKC'), ARGON2_OPTIONS)),
  verifyPassword: (passwordHash, password) =>
    limitConcurrency(() => verify(passwordHash, password.normalize('NFKC'))),
};
