export interface KeyedStorage {
  read: (key: string) => string | null;
  write: (key: string, value: string) => void;
  remove: (key: string) => void;
}

export interface DeviceStorage extends KeyedStorage {
  keys: () => Promise<string[]>;
}
