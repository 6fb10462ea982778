import { randomUUID } from "node:crypto";
import type { Insertable } from "kysely";
import { addBarcode, ensureWine, type EnsuredWine, type WineFacts } from "@/catalogue/add-wines";
import { reviewAnalysisColumns } from "@/catalogue/reviews";
import { addRows } from "@/catalogue/writes";
import type { Tables } from "@/schema/tables";
import type { Backend } from "./backend";

/** Writes wines, prices and reviews straight to the database, as an import would. */
export function shelvesOf({ db, services }: Backend) {
  return {
    async wine(name: string, facts: Partial<WineFacts> = {}, ...gtins: string[]) {
      const defaults = {
        producer: "Test Estate",
        style: "red",
        vintage: null,
        nonVintage: false,
      } as const;
      const wine = await ensureWine(db, { ...defaults, name, ...facts }, services.now());
      for (const gtin of gtins) await addBarcode(db, wine, { gtin });
      return wine;
    },
    listing(wine: EnsuredWine, slug: string, terms: Partial<Insertable<Tables["listings"]>> = {}) {
      return db
        .insertInto("listings")
        .values({
          retailerId: db.selectFrom("retailers").select("id").where("slug", "=", slug),
          sku: randomUUID(),
          wineId: wine.id,
          sizeMl: 750,
          priceCents: 1999,
          seenOn: "2027-01-01",
          ...terms,
        })
        .returning("id")
        .executeTakeFirstOrThrow();
    },
    /** A count at a new store of the retailer's. */
    async stock(wine: EnsuredWine, slug: string, quantity = 2) {
      const retailerId = db.selectFrom("retailers").select("id").where("slug", "=", slug);
      const store = {
        uuid: randomUUID(),
        code: randomUUID(),
        name: "Test",
        lat: 43,
        lng: -79,
        retailerId,
      };
      const { id } = await db
        .insertInto("stores")
        .values(store)
        .returning("id")
        .executeTakeFirstOrThrow();
      const updatedAt = services.now().toISOString();
      await addRows(db, "stock", [{ wineId: wine.id, storeId: id, quantity, updatedAt }]);
    },
    review(wine: EnsuredWine, score: number, more: Partial<Insertable<Tables["reviews"]>> = {}) {
      const text = "Cherry and plum, smooth to the end.";
      const review = {
        uuid: randomUUID(),
        wineId: wine.id,
        score,
        text,
        reviewer: "Test Reviewer",
      };
      return db
        .insertInto("reviews")
        .values({ ...review, state: "published", ...reviewAnalysisColumns(text), ...more })
        .execute();
    },
  };
}
