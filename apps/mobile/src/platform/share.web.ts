import { showDone } from "@/lib/toasts";

/** Most desktop browsers have no share sheet, so there the text is copied. */
export async function shareText(message: string): Promise<void> {
  if (!navigator.share) {
    await navigator.clipboard.writeText(message);
    return showDone("Copied. Paste it wherever you like.");
  }
  await navigator.share({ text: message }).catch((error: Error) => {
    if (error.name !== "AbortError") throw error;
  });
}
