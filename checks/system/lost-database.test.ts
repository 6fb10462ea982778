import { once } from "node:events";
import { connect, createServer } from "node:net";
import { createScratchDatabase } from "@wrs/backend/tests/helpers/postgres";
import { changeMeEndpoint, meEndpoint } from "@wrs/schemas/account";
import { healthEndpoint } from "@wrs/schemas/endpoint";
import { searchEndpoint } from "@wrs/schemas/search";
import { expect, onTestFinished, test } from "vitest";
import { newInstallation } from "../support/built-server";
import { onPostgres, PATIENTLY, query, scan, signUp } from "./helpers";

/** Stands between a server and its database. A connection that has hung never speaks again. */
async function startRelay(target: URL) {
  const sockets = new Set();
  let state = "working";
  const relay = createServer((client) => {
    if (state === "cut") return client.resetAndDestroy();
    const ends = [client];
    if (state === "working") {
      ends.push(connect(Number(target.port || 5432), target.hostname));
      client.pipe(ends[1]).pipe(client);
    }
    for (const end of ends) sockets.add(end.on("error", () => {}));
  });
  await once(relay.listen(0, "127.0.0.1"), "listening");
  function become(next) {
    state = next;
    if (next === "cut") sockets.forEach((socket) => socket.destroy());
    if (next === "hung") sockets.forEach((socket) => socket.unpipe());
  }
  onTestFinished(() => {
    become("cut");
    relay.close();
  });
  const url = new URL(target);
  url.host = `127.0.0.1:${relay.address().port}`;
  return { url: url.href, become };
}

test.runIf(onPostgres)(
  "a database that is cut off or hangs gives 503 on every kind of route, until it is back",
  async () => {
    const database = await createScratchDatabase();
    onTestFinished(database.drop);
    const relay = await startRelay(new URL(database.url));
    const installation = newInstallation({ DATABASE_URL: relay.url, RATE_LIMIT: "on" });
    onTestFinished(installation.remove);
    const server = await installation.serve();
    const { call, email, password } = await signUp(server);
    const signIn = { method: "post", path: "/../auth/sign-in/email", body: {} };

    for (const [fault, province] of [
      ["cut", "NS"],
      ["hung", "AB"],
    ]) {
      const requests = () => [
        call(healthEndpoint),
        scan(server),
        call(changeMeEndpoint, { body: { province } }),
        call(signIn, { body: { email, password } }),
        ...Array.from({ length: 30 }, () => call(searchEndpoint, { query })),
      ];
      relay.become(fault);
      for (const { error } of await Promise.all(requests()))
        expect(error, fault).toEqual({
          code: "unavailable",
          message: "The database can't be reached. Try again in a moment.",
        });

      relay.become("working");
      // Asks without a pause, since even the earliest "ready" must hold for every route.
      const deadline = AbortSignal.timeout(PATIENTLY.timeout);
      while (!(await call(healthEndpoint)).ok) deadline.throwIfAborted();
      expect((await Promise.all(requests())).filter(({ ok }) => !ok)).toEqual([]);
      expect((await call(meEndpoint)).data.province).toBe(province);
    }

    relay.become("hung");
    await server.stop();
    expect(server.process.exitCode).toBe(0);
  },
);
