import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { readFileSync } from "node:fs";
import { request } from "node:http";
import { unwrap } from "@wrs/api-client/outcome";
import { addWine, sidewaysPhotoForm } from "@wrs/backend/tests/helpers/cellar";
import { addEntryPhotoEndpoint, editEntryEndpoint } from "@wrs/schemas/cellar";
import { photoScanEndpoint } from "@wrs/schemas/vision";
import sharp from "sharp";
import { expect, onTestFinished, test } from "vitest";
import { clientOf, formOf, inDatabase, install, onPostgres, query, signUp } from "./helpers";

const MOST_MEGABYTES = 500;

function kilobytesOf(pid) {
  try {
    const children = readFileSync(`/proc/${pid}/task/${pid}/children`, "utf8").match(/\d+/g) ?? [];
    const own = Number(/Pss:\s+(\d+)/.exec(readFileSync(`/proc/${pid}/smaps_rollup`, "utf8"))[1]);
    return children.reduce((sum, child) => sum + kilobytesOf(child), own);
  } catch {
    return 0;
  }
}

/** Samples the memory of the server and its child processes, until the returned check is called. */
function watchMemory(server) {
  let peak = 0;
  const timer = setInterval(() => (peak = Math.max(peak, kilobytesOf(server.process.pid))), 25);
  return () => {
    clearInterval(timer);
    console.log(`Memory peaked at ${Math.round(peak / 1024)} MB.`);
    expect(peak).toBeGreaterThan(0);
    expect(peak / 1024).toBeLessThan(MOST_MEGABYTES);
  };
}

const onLinux = test.skipIf(onPostgres || process.platform !== "linux");

onLinux("photos of 49 megapixels, sent at once, are stored or refused within bounds", async () => {
  const installation = await install();
  const server = await installation.serve();
  const { call } = await signUp(server);
  const params = { id: randomUUID() };
  const { uuid: wineId } = await inDatabase(installation, (db) =>
    addWine({ db, services: { now: () => new Date() } }),
  );
  unwrap(await call(editEntryEndpoint, { params, body: { wineId } }));
  const huge = (options) =>
    sharp({ create: { width: 7000, height: 7000, channels: 3, background: "red" } })
      .jpeg({ progressive: true, ...options })
      .toBuffer();
  const [usual, costly] = await Promise.all([huge({}), huge({ chromaSubsampling: "4:4:4" })]);

  const expectBoundedMemory = watchMemory(server);
  const answers = await Promise.all(
    [usual, usual, usual, usual, costly].map((photo) =>
      call(addEntryPhotoEndpoint, { params, form: formOf("photo", photo) }),
    ),
  );
  expect(answers.map(({ error }) => error?.message)).toEqual([
    ...Array(4),
    "That photo is over 26 megapixels. Send a smaller one.",
  ]);
  expectBoundedMemory();
});

onLinux("stalled uploads take little memory, and no other shopper's turn", async () => {
  const server = await (await install()).serve();
  const expectBoundedMemory = watchMemory(server);
  const mostOfIt = Buffer.alloc(11 * 2 ** 20);
  const headers = { "content-length": 12 * 2 ** 20, "content-type": "multipart/form-data" };
  for (let count = 0; count < 60; count++) {
    const stalled = request(`${server.url}/api/v1/labels/match`, { method: "POST", headers });
    onTestFinished(() => void stalled.destroy());
    stalled.on("error", () => {}).write(mostOfIt);
    await Promise.race([once(stalled, "drain"), once(stalled, "close")]).catch(() => {});
  }

  const form = await sidewaysPhotoForm();
  const answers = await Promise.all(
    Array.from({ length: 39 }, () => clientOf(server)(photoScanEndpoint, { query, form })),
  );
  expect(answers.filter(({ ok }) => !ok)).toEqual([]);
  expectBoundedMemory();
});
