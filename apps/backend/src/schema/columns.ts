import type { Generated } from "kysely";

/** Both engines store yes and no as 1 and 0, days as 2027-01-06 and instants as ISO text in UTC. */
export type Flag = 0 | 1;

export function toFlag(value: boolean): Flag {
  return value ? 1 : 0;
}

/** An integer key for joins, and the uuid that clients see. */
export interface Keyed {
  id: Generated<number>;
  uuid: string;
}

/** Raised by every change, so that an editor's stale form is refused. */
export interface Versioned {
  version: Generated<number>;
}

export interface MaybeSample {
  sample: Generated<Flag>;
}
