import { expect, test } from "vitest";
import { install, onPostgres, PATIENTLY, rowsOf } from "./helpers";

// The install check goes on to match one of them.
test.skipIf(onPostgres)(
  "sample labels are indexed unasked, which doesn't hold up a stop",
  async () => {
    const installation = await install();
    const indexed = async () =>
      (await rowsOf(installation, "labels")).map((row) => row.position > 0);
    const server = await installation.serve("--samples");
    await expect.poll(indexed, PATIENTLY).toContain(true);
    await server.stop();
    expect([server.process.exitCode, server.logs()]).toEqual([0, ""]);
    expect(await indexed()).toContain(false);
  },
);
