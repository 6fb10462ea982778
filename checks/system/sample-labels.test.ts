import { sql } from "kysely";
import { expect, test } from "vitest";
import { inDatabase, install, onPostgres, PATIENTLY, rowsOf } from "./helpers";

// The install check goes on to match one of them.
test.skipIf(onPostgres)(
  "sample labels are indexed unasked, which doesn't hold up a stop",
  async () => {
    const installation = await install();
    await installation.run("samples", "remove");
    // Each label that is indexed puts the others back in the queue, so only a stop ends the work.
    await inDatabase(installation, (db) =>
      sql`create trigger endless after update of position on labels when new.position is not null
        begin update labels set position = null where id <> new.id; end`.execute(db),
    );
    const server = await installation.serve("--samples");
    const indexed = async () => (await rowsOf(installation, "labelCounter"))[0].lastPosition;
    await expect.poll(indexed, PATIENTLY).toBeGreaterThan(0);
    await server.stop();
    expect([server.process.exitCode, server.logs()]).toEqual([0, ""]);
  },
);
