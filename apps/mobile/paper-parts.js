/* eslint-disable @typescript-eslint/no-require-imports -- Babel loads this as CommonJS */
const parts = require("react-native-paper/lib/mappings.json");

// Paper's own list lacks the themes, and one unlisted import brings in the whole library.
const themes = ["MD3LightTheme", "MD3DarkTheme"].map((name) => [
  name,
  { path: "lib/module/styles/themes", name },
]);

module.exports = { ...parts, mappings: { ...parts.mappings, ...Object.fromEntries(themes) } };
