import type { CellarSource } from "@wrs/schemas/cellar";
import type { Generated } from "kysely";
import type { Flag } from "./columns";

/** A row that phones keep a copy of. A deleted one stays, so that they hear of it. */
export interface SyncedColumns {
  id: string;
  userId: string;
  /** The user's revision when it last changed. */
  revision: Generated<number>;
  /** JSON: who last set each field, and when. */
  stamps: Generated<string>;
  createdAt: string;
  updatedAt: string;
  deletedAt: string | null;
}

export interface KeptWineColumns {
  /** Null once the catalogue has removed the wine. */
  wineId: number | null;
  /** JSON: the wine as it was when added, shown from then on. */
  keptWine: Generated<string>;
}

export interface CellarTables {
  cellarEntries: SyncedColumns &
    KeptWineColumns & {
      quantity: number;
      bottleYear: number | null;
      pricePaidCents: number | null;
      purchasedOn: string | null;
      source: CellarSource;
      notes: Generated<string>;
      lostNotes: Generated<string>;
      myRating: number | null;
      photoKeys: Generated<string>;
      shareable: Generated<Flag>;
    };
  shoppingLists: SyncedColumns & { name: string };
  listItems: SyncedColumns & KeptWineColumns & { listId: string; quantity: number };
  /** The revisions between these two were lost in a restore, and are never given out again. */
  revisionGaps: { userId: string; lastKept: number; resumesAt: number };
  /** Lets a phone send an edit again when the answer was lost. */
  appliedEdits: { userId: string; id: string; photoKey: string | null };
}
