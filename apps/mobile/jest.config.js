const TRANSFORMED = [
  "\\.pnpm",
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "react-redux",
  "@reduxjs",
  "immer",
  "color",
  "@iconify-icons",
  "standard-navigation",
];

module.exports = {
  preset: "jest-expo",
  testMatch: ["<rootDir>/src/__tests__/**/*.test.ts?(x)"],
  collectCoverageFrom: ["src/**/*.{ts,tsx}", "!src/__tests__/**", "!**/*.web.*"],
  coverageReporters: ["text-summary", "html"],
  testTimeout: 90_000,
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
  setupFiles: ["<rootDir>/src/__tests__/helpers/native-modules.ts"],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED.join("|")})`],
};
