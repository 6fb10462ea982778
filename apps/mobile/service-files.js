/* eslint-disable @typescript-eslint/no-require-imports -- autolinking loads this as CommonJS */
const { existsSync } = require("node:fs");
const { join } = require("node:path");

const ifPresent = (file) => (existsSync(join(__dirname, file)) ? file : undefined);
const android = ifPresent("./google-services.json");
const ios = ifPresent("./GoogleService-Info.plist");

// Firebase's plugins fail unless both files are there.
module.exports = { android, ios, crashReports: Boolean(android && ios) };
