import type { WineStyle } from "@wrs/schemas/style";
import type { Generated } from "kysely";
import type { Flag } from "./columns";

/** Null on what an editor added by hand. */
interface FromNaming {
  namingId: number | null;
}

interface Listed extends FromNaming {
  /** The name exactly as its file gave it. */
  listedAs: string | null;
}

export interface NamingTables {
  /** One source's description of a wine, in any year and size. A family is the namings that have been joined. */
  namings: {
    id: Generated<number>;
    /** The retailer's id, or 0 for reviews, labels and editors. */
    source: number;
    namingKey: string;
    familyId: number;
    name: string;
    producer: string;
    style: WineStyle | null;
    country: string;
    region: string;
    grape: string | null;
    centsPerLitre: number | null;
    /** The last word of a name that its list may have cut short. */
    cutWord: string | null;
  };
  /** Namings that came by no import. An editor's own new wine is only ever suggested as a duplicate. */
  unmatchedNamings: { namingId: number; mayJoin: Flag };
  /** Families of an earlier release that have no namings yet. */
  unreadFamilies: { familyId: number };
  /** Families that may be one wine. `familyId` is the lower of the two ids. */
  likelyPairs: {
    familyId: number;
    otherId: number;
    /** From 0 to 100. */
    confidence: number;
    reason: string;
    /** An editor has said that they are two wines. */
    apart: Generated<Flag>;
  };
  /** Otherwise a family takes its name, style and place from its namings. */
  families: { namedByEditor: Generated<Flag> };
  listings: Listed;
  reviews: Listed;
  barcodes: FromNaming;
}
