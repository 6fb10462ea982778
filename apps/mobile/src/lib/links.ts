import { openURL } from "expo-linking";
import { showProblem } from "./toasts";

/** Opens an http or https link outside the app, and ignores any other kind. */
export function openWebLink(url: string): void {
  if (/^https?:\/\//i.test(url))
    openURL(url).catch(() => showProblem("That link couldn't be opened."));
}
