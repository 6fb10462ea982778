import netInfo from "@react-native-community/netinfo/jest/netinfo-mock";

const mockNetInfo = netInfo;
jest.mock("@react-native-community/netinfo", () => mockNetInfo);

jest.mock("@/platform/storage", () => {
  const values = new Map();
  return {
    deviceStorage: {
      read: (key) => values.get(key) ?? null,
      write: (key, value) => values.set(key, value),
      remove: (key) => values.delete(key),
      keys: async () => [...values.keys()],
    },
  };
});
