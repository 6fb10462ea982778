import { unwrap } from "@wrs/api-client/outcome";
import { labelMatchEndpoint } from "@wrs/schemas/vision";
import { expect, test } from "vitest";
import { clientOf, formOf, install, onPostgres, PATIENTLY, rowsOf, sampleWine } from "./helpers";

test.skipIf(onPostgres)(
  "the sample labels are indexed unasked, and a restart carries on with them",
  async () => {
    const installation = await install();
    const indexed = async () =>
      (await rowsOf(installation, "labels")).map((row) => row.position > 0);
    const interrupted = await installation.serve("--samples");
    await expect.poll(indexed, PATIENTLY).toContain(true);
    await interrupted.stop();
    expect([interrupted.process.exitCode, interrupted.logs()]).toEqual([0, ""]);
    expect(await indexed()).toContain(false);

    const server = await installation.serve();
    const wine = await sampleWine(server);
    const form = formOf("photo", await (await fetch(server.url + wine.labelImageUrl)).blob());
    // A match waits for the labels that are left, and on a very busy machine asks to be sent again.
    const match = async () => unwrap(await clientOf(server)(labelMatchEndpoint, { form }));
    expect((await match().catch(match)).candidates[0].wineId).toBe(wine.id);
  },
);
