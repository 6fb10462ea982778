import type { DeviceStorage } from "./storage.types";

export const deviceStorage: DeviceStorage = {
  read: (key) => localStorage.getItem(key),
  write: (key, value) => localStorage.setItem(key, value),
  remove: (key) => localStorage.removeItem(key),
  keys: async () => Object.keys(localStorage),
};
