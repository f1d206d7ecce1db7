/** The store's definite answer. */
export type ProStatus = 'owned' | 'notOwned';

/** The app store. Each call rejects when the store cannot be reached or refuses. */
export interface Billing {
  getProStatus(): Promise<ProStatus>;
  /** Gives `notOwned` when the user backs out. */
  purchasePro(): Promise<ProStatus>;
  restore(): Promise<ProStatus>;
}
