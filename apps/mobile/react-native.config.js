// eslint-disable-next-line @typescript-eslint/no-require-imports -- autolinking loads this as CommonJS
const { crashReports } = require("./service-files");

const UNLINKED = { platforms: { ios: null, android: null } };

// Without its service files, Crashlytics's build phase fails.
module.exports = {
  dependencies: crashReports
    ? {}
    : { "@react-native-firebase/app": UNLINKED, "@react-native-firebase/crashlytics": UNLINKED },
};
