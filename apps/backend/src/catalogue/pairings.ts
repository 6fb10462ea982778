import { remembered } from "@wrs/rules/catalogue/remembered";
import { termsIn } from "@wrs/rules/catalogue/terms";
import { groupBy } from "@wrs/rules/group-by";
import { foldText } from "@wrs/rules/text";
import { PAIRINGS_PER_WINE } from "@wrs/schemas/admin/content";
import type { Pairing } from "@wrs/schemas/review";
import type { Wine } from "@wrs/schemas/wine";
import { sql, type Selectable } from "kysely";
import { v7 } from "uuid";
import type { Db } from "@/database/open";
import type { Tables } from "@/schema/tables";
import { perServices, type Services } from "@/services";

/** Select this beside a wine and pass it to `pairingsFor`, which then needs no query of its own. */
export const PAIRINGS_EDITION = sql<string>`(select edition from "pairingsEdition")`.as(
  "pairingsEdition",
);

/** Call in the transaction that changes `pairings`, so that every server reads them again. */
export async function markPairingsChanged(db: Db): Promise<void> {
  await db.updateTable("pairingsEdition").set({ edition: v7() }).execute();
}

export type PairingRow = Selectable<Tables["pairings"]>;
type Menus = Map<string, PairingRow[]>;

const lastRead = perServices((): { edition?: string; menus?: Menus } => ({}));

const grapeKey = remembered((grape) => termsIn(grape, "grape")[0]?.name ?? foldText(grape));

/** One key for all the names of a grape, such as Grenache and Garnacha. */
export function menuKey(style: string, grape?: string | null): string {
  return grape ? `${style}|${grapeKey(grape)}` : style;
}

/** The dishes under each key, in order. */
export async function readMenus(db: Db): Promise<Menus> {
  const pairings = db.selectFrom("pairings").selectAll().orderBy("position").orderBy("id");
  return groupBy(await pairings.execute(), ({ style, grape }) => menuKey(style, grape));
}

/** The first few, and each once: a dish may be listed under two names of one grape. */
export function dishesShown(menu: PairingRow[]): PairingRow[] {
  return menu
    .filter((row) => row === menu.find(({ dish }) => dish === row.dish))
    .slice(0, PAIRINGS_PER_WINE);
}

/** Dishes for the wine's grape first, then for its style. */
export async function pairingsFor(
  services: Services,
  wine: Pick<Wine, "name" | "style" | "grape">,
  edition: string,
): Promise<Pairing[]> {
  const known = lastRead(services);
  const menus = (known.edition === edition && known.menus) || (await readMenus(services.db));
  Object.assign(known, { edition, menus });
  const grape = wine.grape ?? termsIn(wine.name, "grape")[0]?.name;
  const forGrape = (grape && menus.get(menuKey(wine.style, grape))) || [];
  return dishesShown([...forGrape, ...(menus.get(wine.style) ?? [])]).map(
    ({ dish, note, vegetarian }) => ({ dish, note, vegetarian: vegetarian === 1 }),
  );
}
