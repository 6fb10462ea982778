// A browser has no keychain. The page's Content-Security-Policy keeps other scripts out.
export { deviceStorage as secretStorage } from "./storage";
