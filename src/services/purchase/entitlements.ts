export type StoreResult = 'ok' | 'cancelled' | 'failed';

/** The one purchase, which unlocks every paid theme. A method may reject when the store is unreachable. */
export interface Entitlements {
  isUnlocked(): Promise<boolean>;
  purchase(): Promise<StoreResult>;
  /** Fetches the account's past purchases. After 'ok', `isUnlocked` tells whether there was one. */
  restore(): Promise<StoreResult>;
}
