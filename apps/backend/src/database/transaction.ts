import type { Db, Engine } from "./open";

/** A change to the catalogue that is under way. */
export interface Edit {
  trx: Db;
  engine: Engine;
  now: Date;
}
