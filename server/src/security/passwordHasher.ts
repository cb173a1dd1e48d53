import {hash, verify} from '@node-rs/argon2';

export interface PasswordHasher {
  hashPassword(password: string): Promise<string>;
  verifyPassword(passwordHash: string, password: string): Promise<boolean>;
}

// The library's default algorithm is Argon2id. `memoryCost` is in KiB.
const ARGON2_OPTIONS = {memoryCost: 19_456, timeCost: 2, parallelism: 1};

/** Passwords are normalized because keyboards encode accented letters differently. */
export const argon2PasswordHasher: PasswordHasher = {
  hashPassword: password => hash(password.normalize('NFKC'), ARGON2_OPTIONS),
  verifyPassword: (passwordHash, password) =>
    verify(passwordHash, password.normalize('NFKC')),
};
