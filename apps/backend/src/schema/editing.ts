import type { Generated } from "kysely";
import type { Flag } from "./columns";

export interface EditingTables {
  /** An editor's text is checked for plain words. Any other is a critic's, and is never changed. */
  reviews: { writtenByEditor: Generated<Flag> };
  /** What each merge brought along, so that a split can take it back. */
  mergeTrail: {
    id: Generated<number>;
    /** The wine that holds the row now. */
    wineId: number;
    /** The founder of the family that the row came from. */
    namingId: number;
    /** The row's table. */
    holder: string;
    rowKey: string;
    userId: string | null;
    /** The wine that was kept had the row as well. */
    twinned: Generated<Flag>;
    /** A list item's quantity, or a family's `MergedFacts` as JSON. */
    detail: string | null;
  };
  /** The merged wine's integer id, which the journals of imports still hold. */
  formerWineIds: { formerId: number | null };
  /** `reports` counts the shoppers who said "Not this wine". */
  likelyPairs: { reports: Generated<number> };
  namingReports: { namingId: number; reports: number };
}
