import { termsIn } from "@wrs/rules/catalogue/terms";
import { foldText } from "@wrs/rules/text";
import type { Pairing } from "@wrs/schemas/review";
import type { Wine } from "@wrs/schemas/wine";
import { sql } from "kysely";
import { v7 } from "uuid";
import type { Db } from "@/database/open";
import { perServices, type Services } from "@/services";

const MOST_SHOWN = 4;

/** Select this beside a wine and pass it to `pairingsFor`, which then needs no query of its own. */
export const PAIRINGS_EDITION = sql<string>`(select edition from "pairingsEdition")`.as(
  "pairingsEdition",
);

/** Call in the transaction that changes `pairings`, so that every server reads them again. */
export async function markPairingsChanged(db: Db): Promise<void> {
  await db.updateTable("pairingsEdition").set({ edition: v7() }).execute();
}

type Menus = Map<string, Pairing[]>;

const remembered = perServices((): { edition?: string; menus?: Menus } => ({}));

/** One key for all the names of a grape, such as Grenache and Garnacha. */
function menuKey(style: string, grape: string | null): string {
  return grape ? `${style}|${termsIn(grape, "grape")[0]?.name ?? foldText(grape)}` : style;
}

async function readMenus(db: Db): Promise<Menus> {
  const menus: Menus = new Map();
  for (const row of await db.selectFrom("pairings").selectAll().orderBy("id").execute()) {
    const key = menuKey(row.style, row.grape);
    const pairing = { dish: row.dish, note: row.note, vegetarian: row.vegetarian === 1 };
    const menu = menus.get(key) ?? [];
    // A dish may be listed under two names of one grape.
    if (!menu.some(({ dish }) => dish === row.dish)) menus.set(key, [...menu, pairing]);
  }
  return menus;
}

/** Dishes for the wine's grape first, then for its style. */
export async function pairingsFor(
  services: Services,
  wine: Pick<Wine, "name" | "style" | "grape">,
  edition: string,
): Promise<Pairing[]> {
  const known = remembered(services);
  const menus = (known.edition === edition && known.menus) || (await readMenus(services.db));
  Object.assign(known, { edition, menus });
  const grape = wine.grape ?? termsIn(wine.name, "grape")[0]?.name;
  const forGrape = (grape && menus.get(menuKey(wine.style, grape))) || [];
  return [...forGrape, ...(menus.get(wine.style) ?? [])].slice(0, MOST_SHOWN);
}
