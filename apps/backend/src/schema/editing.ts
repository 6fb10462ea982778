import type { Generated } from "kysely";
import type { Flag } from "./columns";

export interface EditingTables {
  /** A row for each family that has been examined. `likeId` is the family it may duplicate. */
  lookAlikes: { familyId: number; fingerprint: string; likeId: number | null };
  /** An editor's text is checked for plain words. Any other is a critic's, and is never changed. */
  reviews: { writtenByEditor: Generated<Flag> };
}
