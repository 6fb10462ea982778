import { bareCode } from "@wrs/rules/catalogue/sku";
import { readCount } from "@wrs/rules/imports/values";
import { stockQuantitySchema } from "@wrs/schemas/store";
import { localInstant } from "@/utils/local-time";
import { retailerOf, type Importer, type RunningImport } from "../importer";
import {
  checked,
  dateOf,
  quoted,
  Rejection,
  remembered,
  requiredText,
  skuOf,
} from "../reading/fields";
import type { RowReader } from "../reading/read-rows";
import { findAbsent } from "../saving/absent";
import type { Journal } from "../saving/journal";
import { countRows, dropRepeats, noteExamples, unstage } from "../saving/staged";
import { q, type Statement } from "../saving/statement";
import { PARKED_STOCK, STOCK } from "../saving/targets";
import { settleHandCounts } from "./stock-moves";

interface StockRow {
  sku: string;
  storeId: number;
  quantity: number;
  updatedAt: string;
}

const quantityOf = remembered((text) => checked(stockQuantitySchema, readCount(text)));

/** When the file was counted, for rows that don't say. */
function countedAt(run: RunningImport): string {
  const { asOf, today, services } = run;
  return (
    asOf && asOf < today ? localInstant(asOf, retailerOf(run).timeZone) : services.now()
  ).toISOString();
}

async function stockReader(run: RunningImport): Promise<RowReader<StockRow>> {
  const { id, timeZone } = retailerOf(run);
  const stores = await run.space.db
    .selectFrom("stores")
    .select(["code", "id"])
    .where("retailerId", "=", id)
    .execute();
  const storeIds = new Map(stores.map((store) => [bareCode(store.code), store.id]));
  const now = run.services.now().getTime();
  const unstated = countedAt(run);
  const startOfMinute = remembered((minute) => localInstant(minute, timeZone).getTime());
  const instantOf = remembered((stamp) => {
    const time =
      stamp.length > 19
        ? Date.parse(stamp)
        : startOfMinute(stamp.slice(0, 16)) + Number(stamp.slice(17)) * 1000;
    // A count dated in the future would outrank every real one until then.
    return new Date(Math.min(time, now)).toISOString();
  });

  return (cells, context) => {
    const store = requiredText(cells, "store");
    const storeId = storeIds.get(bareCode(store));
    if (!storeId)
      throw new Rejection(
        `The store ${quoted(store)} is unknown. Import the retailer's stores first.`,
      );
    const date = dateOf(cells, "updated", context);
    return {
      sku: skuOf(cells),
      storeId,
      quantity: quantityOf(requiredText(cells, "quantity")),
      updatedAt: date ? instantOf(`${date.day}T${date.time}${date.offset ?? ""}`) : unstated,
    };
  };
}

async function emptyAbsent(run: RunningImport, journal: Journal): Promise<void> {
  const at = countedAt(run);
  const retailerId = retailerOf(run).id;
  // An editor's count has no SKU. The file speaks for it when the retailer lists its wine.
  const listing = q`from listings l where l.retailerId = ${retailerId} and l.wineId = k.wineId`;
  const current = q`stock k cross join stores o
    where o.id = k.storeId and o.retailerId = ${retailerId} and k.quantity > 0 and (k.sku <> '' or exists (select 1 ${listing}))`;
  const counted = (sku: Statement): Statement =>
    q`exists (select 1 from staged s where s.sku = ${sku} and s.storeId = k.storeId)`;
  const missing = q`k.updatedAt <= ${at} and not ${counted(q`k.sku`)}
    and (k.sku <> '' or not exists (select 1 ${listing} and ${counted(q`l.sku`)}))`;
  // Shelves empty and fill far more than a list changes.
  const absent = await findAbsent(run, {
    current,
    missing,
    sku: q`k.sku`,
    what: "stock count",
    mostPercent: 33,
  });
  await journal.write(
    STOCK,
    q`select k.wineId, k.storeId, k.sku, 0 as quantity, ${at} as updatedAt from ${absent}`,
  );
}

async function saveStock(run: RunningImport, journal: Journal): Promise<void> {
  if (run.complete) await emptyAbsent(run, journal);
  const sameSku = q`l.retailerId = ${retailerOf(run).id} and l.sku = s.sku`;
  const isNewer = q`k.storeId = s.storeId and k.sku in (s.sku, '') and k.updatedAt > s.updatedAt`;
  await run.space.create(
    "unlisted",
    q`as select sku from (select distinct sku from staged) s
    where not exists (select 1 from listings l where ${sameSku})`,
  );
  const unlisted = q`select s.* from unlisted u cross join staged s where s.sku = u.sku`;
  await journal.write(
    PARKED_STOCK,
    q`${unlisted} and not exists (select 1 from parkedStock k where ${isNewer})`,
  );
  run.tally.skipped += await unstage(run, unlisted);

  const written = await journal.write(
    STOCK,
    q`
    select l.wineId, s.*, 'SKU ' || s.sku as name from listings l cross join staged s
    where ${sameSku} and not exists (select 1 from stock k where k.wineId = l.wineId and ${isNewer})`,
  );
  await countRows(run, written);
  await noteExamples<StockRow>(run, journal, ({ quantity }) => `${quantity} in stock`);
  await settleHandCounts(run, journal);
}

export const stockImporter: Importer<StockRow> = {
  columns: { sku: "text", storeId: "integer", quantity: "integer", updatedAt: "text" },
  async *read(file, run) {
    yield* file.read(await stockReader(run), run.tally);
  },
  prepare: (run) =>
    dropRepeats(run, {
      key: ["sku", "storeId"],
      compared: ["quantity"],
      carried: ["quantity", "updatedAt"],
      what: "store and SKU",
      order: q`s.updatedAt desc, s.line`,
    }),
  save: saveStock,
};
