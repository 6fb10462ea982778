import type { Generated } from "kysely";
import type { Flag } from "./columns";

export interface CellarTables {
  cellarEntries: {
    id: string;
    userId: string;
    wineId: number;
    quantity: number;
    pricePaidCents: number | null;
    purchasedOn: string | null;
    source: "store" | "wine_club" | "other";
    notes: Generated<string>;
    myRating: number | null;
    photoKeys: Generated<string>;
    shareable: Generated<Flag>;
    createdAt: string;
    updatedAt: string;
    deletedAt: string | null;
  };
}
