import type { Generated } from "kysely";
import type { MaybeSample, Versioned } from "./columns";

export interface ContentTables {
  curatedLists: Versioned &
    MaybeSample & {
      id: string;
      kind: "top_price" | "top_score" | "top_style" | "occasion";
      title: string;
      /** Among the lists of its kind, lowest first and then newest. */
      position: Generated<number>;
      createdAt: string;
    };
  curatedWines: { listId: string; wineId: number; position: number };
  videos: Versioned &
    MaybeSample & {
      id: string;
      title: string;
      url: string;
      durationSec: number;
      createdAt: string;
    };
}
