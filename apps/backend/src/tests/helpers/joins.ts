import { randomUUID } from "node:crypto";
import type { EnsuredWine } from "@/catalogue/add-wines";
import { pairKeyOf } from "@/catalogue/likely-pairs";
import type { Backend } from "./backend";

/** Writes what the matcher would have. */
export function joinsOf({ db }: Backend) {
  return {
    async naming({ familyId }: EnsuredWine, slug: string | null, name: string, facts = {}) {
      const source = slug ? db.selectFrom("retailers").select("id").where("slug", "=", slug) : 0;
      const blank = { producer: "", style: "red", country: "", region: "" } as const;
      const { id } = await db
        .insertInto("namings")
        .values({ ...blank, familyId, source, name, namingKey: randomUUID(), ...facts })
        .returning("id")
        .executeTakeFirstOrThrow();
      return id;
    },
    pair(one: EnsuredWine, other: EnsuredWine, confidence = 70) {
      return db
        .insertInto("likelyPairs")
        .values({
          ...pairKeyOf(one.familyId, other.familyId),
          confidence,
          reason: "A word differs",
        })
        .onConflict((conflict) =>
          conflict.columns(["familyId", "otherId"]).doUpdateSet({ confidence }),
        )
        .execute();
    },
  };
}
