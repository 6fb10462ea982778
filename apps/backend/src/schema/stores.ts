import type { Generated } from "kysely";
import type { Keyed, Versioned } from "./columns";

export interface StoreTables {
  stores: Keyed &
    Versioned & {
      retailerId: number;
      /** The retailer's own number for the store. */
      code: string;
      name: string;
      lat: number;
      lng: number;
      address: Generated<string>;
      postalCode: Generated<string>;
    };
  /** A wine sold in several sizes has a row for each SKU; an editor's count has none. */
  stock: {
    wineId: number;
    storeId: number;
    sku: Generated<string>;
    quantity: number;
    updatedAt: string;
  };
}
