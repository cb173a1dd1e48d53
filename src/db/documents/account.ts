/** The account that the logbook belongs to. It outlasts a sign-out; the token is in the keychain. */
export interface AccountDocument {
  userId: string;
  email: string;
  serverUrl: string;
  cursor: number;
  lastSyncedAt: string | null;
}
