import { MMKVLoader } from "react-native-mmkv-storage";
import type { DeviceStorage } from "./storage.types";

const mmkv = new MMKVLoader().initialize();

export const deviceStorage: DeviceStorage = {
  read: (key) => mmkv.getString(key) ?? null,
  write: (key, value) => void mmkv.setString(key, value),
  remove: (key) => void mmkv.removeItem(key),
  keys: async () => (await mmkv.indexer.getKeys()) ?? [],
};
