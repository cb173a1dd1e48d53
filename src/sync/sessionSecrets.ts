import type {Keychain} from '@services/types';

// The keychain holds one string, and a bearer token contains no space.
const SEPARATOR = ' ';

interface SessionSecrets {
  token: string;
  /** A newly issued code, until the user confirms that it is saved. */
  recoveryCode: string | null;
}

export async function readSecrets(
  keychain: Keychain,
): Promise<SessionSecrets | null> {
  const [token, recoveryCode = null] =
    (await keychain.getToken())?.split(SEPARATOR) ?? [];
  return token ? {token, recoveryCode} : null;
}

export function writeSecrets(
  keychain: Keychain,
  {token, recoveryCode}: SessionSecrets,
): Promise<void> {
  return keychain.setToken(
    recoveryCode ? token + SEPARATOR + recoveryCode : token,
  );
}
