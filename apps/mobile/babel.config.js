const ONLY_IMPORTED_PARTS = [
  "react-native-paper/babel",
  { mappings: require.resolve("./paper-parts") },
];

module.exports = (api) => ({
  presets: ["babel-preset-expo"],
  plugins: api.caller((caller) => caller?.platform === "web") ? [ONLY_IMPORTED_PARTS] : [],
});
