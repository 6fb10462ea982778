import { groupBy } from "@wrs/rules/group-by";
import type { TablePage } from "@wrs/schemas/admin/collection";
import type { UnknownCode, unknownCodesEndpoint } from "@wrs/schemas/admin/unknown-codes";
import type { EndpointParsed } from "@wrs/schemas/endpoint";
import { sql } from "kysely";
import type { Db } from "@/database/open";
import { readPage } from "./tables";
import { withWines } from "./wine-lookup";

const MOST_CHOICES_SHOWN = 5;

async function withChoices(db: Db, codes: Omit<UnknownCode, "choices">[]): Promise<UnknownCode[]> {
  if (codes.length === 0) return [];
  const tallies = await db
    .selectFrom("scanChoices")
    .select(["gtin", "wineId", sql<number>`cast(count(*) as integer)`.as("times")])
    .where(
      "gtin",
      "in",
      codes.map(({ id }) => id),
    )
    .groupBy(["gtin", "wineId"])
    .orderBy("times", "desc")
    .orderBy("wineId")
    .execute();
  const leading = [...groupBy(tallies, ({ gtin }) => gtin).values()].flatMap((rows) =>
    rows.slice(0, MOST_CHOICES_SHOWN),
  );
  const named = groupBy(await withWines(db, leading), ({ gtin }) => gtin);
  return codes.map((code) => ({
    ...code,
    choices: (named.get(code.id) ?? []).map(({ wine, times }) => ({ wine, times })),
  }));
}

export function listUnknownCodes(
  db: Db,
  query: EndpointParsed<typeof unknownCodesEndpoint>["query"],
): Promise<TablePage<UnknownCode>> {
  // Reading both in order is quicker than looking up each code.
  const unknown = db
    .selectFrom("scanCounts")
    .select("gtin")
    .except(db.selectFrom("barcodes").select("gtin"));
  const codes = db
    .selectFrom("scanCounts")
    .select(["gtin as id", "scans"])
    .where("gtin", "in", unknown)
    .$if(query.show === "chosen", (all) =>
      all.where("gtin", "in", db.selectFrom("scanChoices").select("gtin")),
    )
    .orderBy("scans", "desc")
    .orderBy("gtin");
  return readPage(codes, query, (rows) => withChoices(db, rows));
}
