import type { Keyed } from "./columns";

export interface LabelTables {
  /** A wine may have several. The uuid of the one that it shows is its `labelEmbeddingId`. */
  labels: Keyed & {
    wineId: number;
    photoKey: string;
    /** Of the uploaded bytes, so that adding a file twice adds it once. */
    digest: string;
    /** Its turn in the index. Null, as are the features, until the picture has been described. */
    position: number | null;
    features: Uint8Array | null;
  };
  /** One row. Its lock makes positions commit in order, so a server that reads on from its last misses none. */
  labelCounter: { lastPosition: number };
}
