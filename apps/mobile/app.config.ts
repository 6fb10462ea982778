import colours from "@wrs/rules/look/colours.json";
import type { ExpoConfig } from "expo/config";
import { withEntitlementsPlist } from "expo/config-plugins";
import serviceFiles from "./service-files";

const APP_ID = "ca.winereviewscanner.app";
const CAMERA_REASON =
  "The camera reads a bottle's barcode or label, and takes photos for your cellar.";

const { crashReports } = serviceFiles;
const mapsKey = process.env.GOOGLE_MAPS_API_KEY;
const pushProjectId = process.env.EXPO_PROJECT_ID || undefined;

// Firebase needs static frameworks, and `pod install` refuses its Swift packages with those.
const FIREBASE_PODS = {
  useFrameworks: "static",
  forceStaticLinking: ["RNFBApp", "RNFBCrashlytics"],
};

const plugins: ExpoConfig["plugins"] = [
  ["expo-router", { sitemap: false }],
  "expo-font",
  "expo-image",
  "expo-secure-store",
  "expo-web-browser",
  "expo-notifications",
  [
    "expo-image-picker",
    {
      cameraPermission: CAMERA_REASON,
      photosPermission: "Choose a photo of a bottle or its label.",
      microphonePermission: false,
    },
  ],
  [
    "expo-location",
    { locationWhenInUsePermission: "Your location finds the nearest store that stocks a wine." },
  ],
  [
    "expo-build-properties",
    // A build made with Xcode 27 crashes at launch without scenes.
    { ios: { enableSceneSupport: true, ...(crashReports && FIREBASE_PODS) } },
  ],
];
if (mapsKey)
  plugins.push([
    "react-native-maps",
    { iosGoogleMapsApiKey: mapsKey, androidGoogleMapsApiKey: mapsKey },
  ]);
if (crashReports)
  plugins.push(
    ["@react-native-firebase/app", { ios: { disableSPM: true } }],
    "@react-native-firebase/crashlytics",
  );

const config: ExpoConfig = {
  name: "Wine Review Scanner",
  slug: "wine-review-scanner",
  scheme: "winereviewscanner",
  version: "0.1.0",
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APP_ID,
    infoPlist: { NSCameraUsageDescription: CAMERA_REASON },
    googleServicesFile: crashReports ? serviceFiles.ios : undefined,
  },
  android: {
    package: APP_ID,
    permissions: ["android.permission.CAMERA"],
    adaptiveIcon: { foregroundImage: "./assets/icon.png", backgroundColor: colours.light.primary },
    // Push needs this file too.
    googleServicesFile: serviceFiles.android,
  },
  web: {
    output: "single",
    favicon: "./assets/icon.png",
    lang: "en-CA",
    themeColor: colours.light.primary,
  },
  plugins,
  extra: { crashReports, hasMapsKey: Boolean(mapsKey), pushProjectId },
};

// Prebuild always adds the push entitlement, which a free Apple ID can't sign.
export default withEntitlementsPlist(config, (project) => {
  if (!pushProjectId) delete project.modResults["aps-environment"];
  return project;
});
