import type { Compilable } from "kysely";
import type { Db } from "./open";
import { keepPrepared } from "./prepared-statements";

class Slot {
  constructor(readonly name: string) {}
}

/**
 * Builds a query once and runs it with new values, since building costs more than an indexed read.
 * `build` gets stand-ins for the values, so it may pass them to the query but not compute with them.
 */
export function precompile<Values extends object, Row>(
  build: (db: Db, values: Values) => Compilable<Row>,
): (db: Db, values: Values) => Promise<Row[]> {
  const slots = new Proxy({} as Values, { get: (_, name: string) => new Slot(name) });
  const byDialect = new WeakMap<object, ReturnType<Compilable<Row>["compile"]>>();
  return async (db, values) => {
    const { adapter } = db.getExecutor();
    if (!byDialect.has(adapter)) byDialect.set(adapter, keepPrepared(build(db, slots).compile()));
    const query = byDialect.get(adapter)!;
    const parameters = query.parameters.map((value) =>
      value instanceof Slot ? values[value.name as keyof Values] : value,
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
