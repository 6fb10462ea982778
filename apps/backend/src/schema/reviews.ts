import type { WineStyle } from "@wrs/schemas/style";
import type { Generated } from "kysely";
import type { Flag, Keyed, Versioned } from "./columns";

export interface ReviewTables {
  reviews: Keyed &
    Versioned & {
      wineId: number;
      score: number;
      /** Only where it is more than the number, as "90+" is. */
      scoreAsWritten: string | null;
      text: string;
      reviewer: string;
      rights: Generated<string>;
      state: "draft" | "published";
      publishedAt: string | null;
      editorSummary: string | null;
      /** Why an editor published past the plain-language check. */
      overrideReason: string | null;
      /** What the plain-words rules of `rulesVersion` made of the text, as JSON. */
      analysis: string;
      rulesVersion: number;
      /** In English, or summarised by an editor. Others lead only when there is no such review. */
      readable: Generated<Flag>;
    };
  /** One row, changed with every change to `pairings`. */
  pairingsEdition: { edition: string };
  pairings: Versioned & {
    id: string;
    style: WineStyle;
    grape: string | null;
    dish: string;
    note: string;
    vegetarian: Generated<Flag>;
    /** Among the dishes for its style and grape, lowest first and then oldest. */
    position: Generated<number>;
  };
}
