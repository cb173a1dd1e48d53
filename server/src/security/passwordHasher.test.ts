import {argon2PasswordHasher} from './passwordHasher';

const {hashPassword, verifyPassword} = argon2PasswordHasher;

it('hashes with Argon2id', async () => {
  expect(await hashPassword('0123456789')).toMatch(
    /^\$argon2id\$v=19\$m=19456,t=2,p=1\$/,
  );
});

it('rejects another password', async () => {
  expect(
    await verifyPassword(await hashPassword('0123456789'), '0123456780'),
  ).toBe(false);
});

it('accepts another Unicode form of the password', async () => {
  expect(
    await verifyPassword(
      await hashPassword('h\u00e9licopter'),
      'he\u0301licopter',
    ),
  ).toBe(true);
});
