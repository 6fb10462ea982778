// Proves the phone builds as far as a machine without Apple's or Google's SDK can.
import { execFile } from "node:child_process";
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import { expect, onTestFinished, test } from "vitest";

const MOBILE = join(import.meta.dirname, "../../apps/mobile");
const IOS_APP = "ios/WineReviewScanner";
const SERVICE_FILES = {
  android: ["google-services.json", '{"project_info":{},"client":[]}'],
  ios: ["GoogleService-Info.plist", '<?xml version="1.0"?><plist version="1.0"><dict/></plist>'],
};
const FIREBASE = ["@react-native-firebase/app", "@react-native-firebase/crashlytics"];

function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), "wrs-native-"));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

async function expo(cwd: string, program: string, args: string[], settings = {}) {
  const unset = { NODE_ENV: "production", EXPO_PROJECT_ID: "", GOOGLE_MAPS_API_KEY: "" };
  const env = {
    ...process.env,
    CI: "1",
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    ...unset,
    ...settings,
  };
  const script = join(MOBILE, "node_modules/expo/bin", program);
  return (await promisify(execFile)(process.execPath, [script, ...args], { cwd, env })).stdout;
}

/** Generates both projects from a copy, so that a developer's own service files are neither read nor touched. */
async function prebuild(serviceFiles: (keyof typeof SERVICE_FILES)[], settings = {}) {
  const folder = scratchFolder();
  for (const name of readdirSync(MOBILE).filter((name) =>
    /^(assets|package\.json|.*\.[jt]s)$/.test(name),
  ))
    cpSync(join(MOBILE, name), join(folder, name), { recursive: true });
  symlinkSync(join(MOBILE, "node_modules"), join(folder, "node_modules"));
  for (const [name, content] of serviceFiles.map((platform) => SERVICE_FILES[platform]))
    writeFileSync(join(folder, name), content);
  await expo(folder, "cli", ["prebuild", "--no-install"], settings);

  const linked = async (platform: string) => {
    const found = await expo(folder, "autolinking", [
      "react-native-config",
      "--json",
      "--platform",
      platform,
    ]);
    return Object.keys(JSON.parse(found).dependencies);
  };
  const read = (file: string) => readFileSync(join(folder, file), "utf8");
  const [onIos, onAndroid] = [await linked("ios"), await linked("android")];
  for (const names of [onIos, onAndroid])
    expect(names).toEqual(
      expect.arrayContaining(["react-native-vision-camera", "react-native-mmkv-storage"]),
    );
  expect(read(`${IOS_APP}/Info.plist`)).toMatch(
    /NSCameraUsageDescription[^]*UIApplicationSceneManifest/,
  );
  expect(read("android/app/src/main/AndroidManifest.xml")).toContain("android.permission.CAMERA");
  return {
    read,
    firebase: [onIos, onAndroid].map((names) => FIREBASE.filter((name) => names.includes(name))),
    pods: JSON.parse(read("ios/Podfile.properties.json")),
    signsForPush: read(`${IOS_APP}/WineReviewScanner.entitlements`).includes("aps-environment"),
    androidHasServices: existsSync(join(folder, "android/app/google-services.json")),
  };
}

test("both phone bundles build", async () => {
  const folder = scratchFolder();
  // Hermes's compiler is published for x64 Linux only.
  const bytecode = process.platform === "linux" && process.arch !== "x64" ? ["--no-bytecode"] : [];
  await expo(MOBILE, "cli", [
    "export",
    "-p",
    "ios",
    "-p",
    "android",
    "--output-dir",
    folder,
    ...bytecode,
  ]);
  const { fileMetadata } = JSON.parse(readFileSync(join(folder, "metadata.json"), "utf8"));
  expect(Object.keys(fileMetadata).sort()).toEqual(["android", "ios"]);
}, 600_000);

test("with no settings, nothing is linked or signed for that needs an account", async () => {
  const built = await prebuild([]);
  expect(built).toMatchObject({
    firebase: [[], []],
    signsForPush: false,
    androidHasServices: false,
  });
  expect(built.pods["ios.useFrameworks"]).toBeUndefined();
  expect(built.read("android/app/src/main/AndroidManifest.xml")).not.toContain("geo.API_KEY");
});

test("push needs a project id, and on Android that platform's service file alone", async () => {
  const built = await prebuild(["android"], { EXPO_PROJECT_ID: "a-project" });
  expect(built).toMatchObject({ firebase: [[], []], signsForPush: true, androidHasServices: true });
  expect(built.read("android/app/build.gradle")).toContain("com.google.gms.google-services");
});

test("both service files link Firebase as static pods, and a key turns on the map", async () => {
  const built = await prebuild(["android", "ios"], { GOOGLE_MAPS_API_KEY: "a-maps-key" });
  expect(built).toMatchObject({ firebase: [FIREBASE, FIREBASE], signsForPush: false });
  expect(built.read("ios/Podfile")).toContain("$RNFirebaseDisableSPM = true");
  expect(built.pods).toMatchObject({
    "ios.useFrameworks": "static",
    "ios.forceStaticLinking": '["RNFBApp","RNFBCrashlytics"]',
  });
  expect(built.read("android/app/build.gradle")).toContain("com.google.firebase.crashlytics");
  for (const file of [`${IOS_APP}/AppDelegate.swift`, "android/app/src/main/AndroidManifest.xml"])
    expect(built.read(file)).toContain("a-maps-key");
});

test("`npm run ios` asks for a device, as the barcode library has no simulator build", () => {
  const { scripts } = JSON.parse(readFileSync(join(MOBILE, "package.json"), "utf8"));
  expect(scripts.ios).toContain("--device");
});
