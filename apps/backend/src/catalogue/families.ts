import { readWine } from "@wrs/rules/catalogue/read-wine";
import { stemOf, wordsOf } from "@wrs/rules/catalogue/words";
import { sql, type Expression } from "kysely";
import { isAmong } from "@/database/is-among";
import type { Db } from "@/database/open";
import { foundOr404 } from "@/utils/problem";
import { wineIdOf, wineRecords, type WineRecord } from "./wine-rows";

export function familyTitle({ producer, name }: { producer: string; name: string }): string {
  const stems = wordsOf(name).map(stemOf);
  const { maker } = readWine({ name, producer });
  const namesProducer = !maker[0] || stems.includes(maker[0]);
  return namesProducer ? name : `${producer} ${name}`;
}

export function recordsOf(db: Db, wineIds: number[]): Promise<WineRecord[]> {
  return wineRecords(db, { wineIds: JSON.stringify(wineIds) });
}

export async function wineOf(db: Db, uuid: string): Promise<WineRecord> {
  return foundOr404((await recordsOf(db, [await wineIdOf(db, uuid)]))[0], "wine");
}

export function winesIn(db: Db, familyIds: number[]): Expression<number> {
  return sql`(select id from wines where ${isAmong(db, "familyId", JSON.stringify(familyIds))})`;
}

/** The families' wines, newest first. */
export async function yearsOf(db: Db, familyIds: number[]): Promise<WineRecord[]> {
  const wines = await db
    .selectFrom("wines")
    .select("id")
    .where("id", "in", winesIn(db, familyIds))
    .execute();
  const records = await recordsOf(
    db,
    wines.map(({ id }) => id),
  );
  return records.sort((a, b) => b.vintageKey - a.vintageKey);
}
