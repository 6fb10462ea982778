import type { Position, Store } from "@wrs/schemas/store";

export interface StoreMapProps {
  origin: Position | null;
  /** At least one, numbered from 1 in this order. */
  stores: Store[];
}
