import type { EndpointParsed } from "@wrs/schemas/endpoint";
import type { reportChoiceEndpoint } from "@wrs/schemas/scan";
import { wineIdOf } from "@/catalogue/wine-rows";
import { countRows } from "@/database/count-rows";
import type { Services } from "@/services";
import { productCodeOr422 } from "./scan.controller";

/** Guests may choose too, so the table needs a bound. The phone keeps its own choice regardless. */
const MAX_CHOICES = 50_000;
const FORGET_AFTER_MS = 90 * 86_400_000;

export async function reportChoice(
  { db, now }: Services,
  id: string,
  body: EndpointParsed<typeof reportChoiceEndpoint>["body"],
): Promise<void> {
  const { gtin } = productCodeOr422(body.gtin);
  await db.deleteFrom("scanChoices").where("id", "=", id).execute();
  if (!body.wineId) return;
  const wineId = await wineIdOf(db, body.wineId);
  if ((await countRows(db.selectFrom("scanChoices"))) >= MAX_CHOICES) return;
  await db
    .insertInto("scanChoices")
    .values({ id, gtin, wineId, chosenAt: now().toISOString() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function forgetOldChoices({ db, now }: Services): Promise<void> {
  const cutOff = new Date(now().getTime() - FORGET_AFTER_MS).toISOString();
  await db.deleteFrom("scanChoices").where("chosenAt", "<", cutOff).execute();
}
