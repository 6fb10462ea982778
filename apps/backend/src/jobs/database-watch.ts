import { setImmediate as readSockets, setTimeout as pause } from "node:timers/promises";
import pg from "pg";
import { perServices, type Services } from "@/services";

const SILENCE_MS = 3000;

/** Ends a connection, with the query that it is waiting for. */
function cut(client: pg.PoolClient): void {
  (client as unknown as pg.Client).connection.stream.destroy();
}

function connectionsOf(pool: pg.Pool): Set<pg.PoolClient> {
  const clients = new Set<pg.PoolClient>();
  pool.on("acquire", (client) => clients.add(client));
  pool.on("remove", (client) => clients.delete(client));
  return clients;
}

const watchOf = perServices(({ pool, onClose, settings, log }) => {
  if (!pool) return undefined;
  // Its own connection, so that a pool full of slow queries is not taken for silence.
  const probe = new pg.Pool({
    connectionString: settings.DATABASE_URL,
    connectionTimeoutMillis: 2 * SILENCE_MS,
  }).on("error", () => {});
  const connections = [connectionsOf(pool), connectionsOf(probe)];
  const { connectionTimeoutMillis } = pool.options;
  let alive = true;
  // One that beats the short timeout would let /health say "ready" while other requests are refused.
  pool.on("connect", (client) => alive || cut(client));
  onClose(() => probe.end());

  return async (): Promise<void> => {
    // A refusal is an answer too: every other query gets it as quickly.
    const answered = Promise.allSettled([probe.query("select 1")]).then(() => true);
    // After a stall of our own, the answer may be lying unread.
    const overdue = pause(SILENCE_MS, undefined, { ref: false }).then(() => readSockets(false));
    alive = await Promise.race([answered, overdue]);
    pool.options.connectionTimeoutMillis = alive ? connectionTimeoutMillis : 1;
    if (alive) return;
    log.error("the database has stopped answering");
    for (const clients of connections) clients.forEach(cut);
  };
});

/**
 * A PostgreSQL that falls silent would hold each request for minutes, and a limit on queries would
 * end long honest ones too. So a trivial query is timed, and while it goes unanswered the others fail.
 */
export async function watchDatabase(services: Services): Promise<void> {
  await watchOf(services)?.();
}
