import { existsSync } from "node:fs";
import type { ExpoConfig } from "expo/config";

const APP_ID = "ca.winereviewscanner.app";
const CAMERA_REASON =
  "The camera reads a bottle's barcode or label, and takes photos for your cellar.";
const ANDROID_SERVICES = "./google-services.json";
const IOS_SERVICES = "./GoogleService-Info.plist";

// Prebuild fails when Firebase's plugins are listed without their service files.
const crashReports = existsSync(ANDROID_SERVICES) && existsSync(IOS_SERVICES);
const mapsKey = process.env.GOOGLE_MAPS_API_KEY;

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
  ["expo-build-properties", { ios: { useFrameworks: "static" } }],
];
if (mapsKey)
  plugins.push([
    "react-native-maps",
    { iosGoogleMapsApiKey: mapsKey, androidGoogleMapsApiKey: mapsKey },
  ]);
if (crashReports) plugins.push("@react-native-firebase/app", "@react-native-firebase/crashlytics");

export default {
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
    googleServicesFile: crashReports ? IOS_SERVICES : undefined,
  },
  android: {
    package: APP_ID,
    permissions: ["android.permission.CAMERA"],
    adaptiveIcon: { foregroundImage: "./assets/icon.png", backgroundColor: "#6A1B31" },
    googleServicesFile: crashReports ? ANDROID_SERVICES : undefined,
  },
  web: { output: "single", favicon: "./assets/icon.png", lang: "en-CA", themeColor: "#6A1B31" },
  plugins,
  extra: { crashReports, hasMapsKey: Boolean(mapsKey), pushProjectId: process.env.EXPO_PROJECT_ID },
} satisfies ExpoConfig;
