import Constants from "expo-constants";

// A development build looks for the backend on the computer that serves its code.
const developmentHost = Constants.expoConfig?.hostUri?.split(":")[0] ?? "127.0.0.1";

export const BACKEND_URL = (
  process.env.EXPO_PUBLIC_API_URL || `http://${developmentHost}:4700`
).replace(/\/+$/, "");
