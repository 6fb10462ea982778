import type { WineStyle } from "@wrs/schemas/style";
import type { Generated } from "kysely";
import type { Keyed, MaybeSample, Versioned } from "./columns";

export interface CatalogueTables {
  families: Versioned &
    MaybeSample & {
      id: Generated<number>;
      familyKey: string;
      name: string;
      producer: Generated<string>;
      style: WineStyle;
      region: Generated<string>;
      country: Generated<string>;
      grape: string | null;
    };
  wines: Keyed & {
    familyId: number;
    /** The year, 0 for not stated, -1 for non-vintage. */
    vintageKey: number;
    labelImageKey: string | null;
    labelEmbeddingId: string | null;
    createdAt: string;
  };
  barcodes: { gtin: string; wineId: number; sizeMl: number | null; pack: Generated<number> };
  /** Keys from before a rename or a merge, so that the next import finds the family. */
  formerFamilyKeys: { familyKey: string; familyId: number };
  /** Ids of merged wines, which phones still hold. */
  formerWineIds: { uuid: string; wineId: number };
  /** Families whose search entries are out of date. */
  staleFamilies: { familyId: number };
}
