export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Kept outside the storage, so that a storage that was wiped is not taken for a first launch. */
export interface DataMarker {
  exists(): Promise<boolean>;
  create(): Promise<void>;
}
