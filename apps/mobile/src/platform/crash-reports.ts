import Constants from "expo-constants";
import { withoutMessage } from "@/lib/error-scrubbing";

// Firebase throws on import in a build without its service files.
async function openCrashlytics(): Promise<(error: Error) => void> {
  const { getCrashlytics, recordError } = await import("@react-native-firebase/crashlytics");
  const crashlytics = getCrashlytics();
  // That call installed a handler which sends each uncaught error's message, so ours goes first.
  const reportCrash = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, fatal) => reportCrash(withoutMessage(error), fatal));
  return (error) => recordError(crashlytics, error);
}

const recorder = Constants.expoConfig?.extra?.crashReports ? openCrashlytics() : undefined;

/** Records a fault that the app survived. */
export function reportFault(error: unknown): void {
  void recorder?.then((record) => record(withoutMessage(error)));
}
