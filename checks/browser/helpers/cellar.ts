import { randomUUID } from "node:crypto";
import type { Page } from "@playwright/test";
import { unwrap } from "@wrs/api-client/outcome";
import { SAMPLE_BOTTLES } from "@wrs/backend/samples/sample-bottles";
import { editEntryEndpoint } from "@wrs/schemas/cellar";
import { changesEndpoint } from "@wrs/schemas/changes";
import { button, openApp } from "./fixtures";
import { newAccount, signIn } from "./sign-in";

type Account = Awaited<ReturnType<typeof newAccount>>;

export async function sampleWine(url: string, bottle: keyof typeof SAMPLE_BOTTLES) {
  const scan = await fetch(`${url}/api/v1/scan?province=BC&code=${SAMPLE_BOTTLES[bottle].gtin}`);
  return (await scan.json()).wine as { id: string; name: string };
}

export async function onServer(account: Account) {
  return unwrap(await account.call(changesEndpoint, { query: {} }));
}

export function openCellar(page: Page) {
  return page.getByRole("tab", { name: "Cellar" }).click();
}

/** Signs in to a new account that has one entry, and opens the entry's form. */
export async function openNewEntry(page: Page, url: string) {
  const account = await newAccount(url);
  const wine = await sampleWine(url, "onSale");
  const params = { id: randomUUID() };
  unwrap(await account.call(editEntryEndpoint, { params, body: { wineId: wine.id } }));
  await openApp(page, url);
  await signIn(page, account);
  await openCellar(page);
  await button(page, new RegExp(wine.name)).click();
  return { account, wine, params };
}
