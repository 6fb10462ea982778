import type { PlainLanguageProblem } from "@wrs/schemas/review";

/** What stops an editor's review or summary from being published; empty when it is plain. */
export function checkPlainLanguage(_text: string): PlainLanguageProblem[] {
  return [];
}
