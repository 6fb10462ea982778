import { readShelfPage, shelfPageOf } from "@wrs/rules/barcode/shelf";
import type { Province } from "@wrs/schemas/province";
import { shelfEndpoint } from "@wrs/schemas/shelf";
import type { Wine } from "@wrs/schemas/wine";
import { readShelfFile, replaceShelfFiles } from "@/platform/shelf-files";
import { shelfKept } from "@/store/shelf";
import { store } from "@/store/store";
import { callApi } from "./api";

/** The server may have to make it first. */
const FETCH_TIMEOUT_MS = 120_000;

interface Contents {
  province: Province;
  edition: string;
  bytes: number;
  firstCodes: string[];
}

// The files say what they are, since a browser may empty them and leave the app's state.
async function readContents(province: Province): Promise<Contents | undefined> {
  const contents = JSON.parse((await readShelfFile("contents")) ?? "null") as Contents | null;
  return contents?.province === province ? contents : undefined;
}

/** Fetches a province's shelf if it has changed. False when that failed. */
export async function updateShelf(province: Province): Promise<boolean> {
  const known = await readContents(province);
  const query = { province, edition: known?.edition };
  const outcome = await callApi(shelfEndpoint, { query }, { timeoutMs: FETCH_TIMEOUT_MS });
  const { shelf: setting, preferences } = store.getState();
  if (!outcome.ok || !setting.wanted || preferences.province !== province) return false;

  const { edition, codes, shelf } = outcome.data;
  const bytes = shelf
    ? shelf.pages.reduce((total, { text }) => total + text.length, shelf.shared.length)
    : (known?.bytes ?? 0);
  if (shelf) {
    const firstCodes = shelf.pages.map(({ from }) => from);
    await replaceShelfFiles([
      ["shared", shelf.shared],
      ...shelf.pages.map(({ text }, place): [string, string] => [`page-${place}`, text]),
      // Last, so that a shelf cut short counts as none and is fetched again.
      ["contents", JSON.stringify({ province, edition, bytes, firstCodes } satisfies Contents)],
    ]);
  }
  store.dispatch(shelfKept({ province, codes, bytes, checkedAt: Date.now() }));
  return true;
}

export function dropShelf(): Promise<void> {
  return replaceShelfFiles([]);
}

/** What the server answered for a code when the shelf was made. */
export async function shelvedWines(gtin: string, province: Province): Promise<Wine[]> {
  const place = shelfPageOf((await readContents(province))?.firstCodes ?? [], gtin);
  if (place < 0) return [];
  const [page, shared] = await Promise.all([
    readShelfFile(`page-${place}`),
    readShelfFile("shared"),
  ]);
  return page && shared ? readShelfPage(page, shared)(gtin) : [];
}
