/** The keychain item that holds the salted passcode hash. Every method rejects on an error. */
export interface PasscodeStorage {
  /** Resolves to `null` only when the item does not exist. */
  readPasscodeHash(): Promise<string | null>;
  writePasscodeHash(passcodeHash: string): Promise<void>;
  removePasscodeHash(): Promise<void>;
}
