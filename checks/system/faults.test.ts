import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { existsSync, readdirSync } from "node:fs";
import { request } from "node:http";
import { connect } from "node:net";
import { unwrap } from "@wrs/api-client/outcome";
import { SAMPLE_BOTTLES } from "@wrs/backend/samples/sample-bottles";
import { sidewaysPhotoForm } from "@wrs/backend/tests/helpers/cellar";
import { meEndpoint } from "@wrs/schemas/account";
import { addEntryPhotoEndpoint, editEntryEndpoint, entryPhotosEndpoint } from "@wrs/schemas/cellar";
import { changesEndpoint } from "@wrs/schemas/changes";
import { likesEndpoint, setLikedEndpoint } from "@wrs/schemas/like";
import { searchEndpoint } from "@wrs/schemas/search";
import { expect, onTestFinished, test } from "vitest";
import { newInstallation } from "../support/built-server";
import {
  clientOf,
  install,
  postAuth,
  PATIENTLY,
  query,
  rowsOf,
  sampleWine,
  scan,
  signUp,
} from "./helpers";

test("writes that were acknowledged before kill -9 are there on a second server", async () => {
  const installation = await install();
  const first = await installation.serve("--samples");
  const second = await installation.serve();
  const { token, call } = await signUp(first);
  const acknowledged = [];
  const writes = (await call(searchEndpoint, { query })).data.items.map(async ({ id }) => {
    if ((await call(setLikedEndpoint, { params: { id }, body: { liked: true } })).ok)
      acknowledged.push(id);
  });
  await Promise.race(writes);
  await Promise.all([first.stop("SIGKILL"), ...writes]);

  const { items } = (await clientOf(second, token)(likesEndpoint, { query })).data;
  expect(acknowledged).not.toEqual([]);
  expect(items.map(({ id }) => id)).toEqual(expect.arrayContaining(acknowledged));
});

/** A cellar's entries, with the bytes of their photos. */
async function cellarOn(server, token) {
  const call = clientOf(server, token);
  const entries = [];
  for (let page = { revision: 0, more: true }; page.more; entries.push(...page.entries))
    page = unwrap(await call(changesEndpoint, { query: { since: page.revision } }));
  for (const entry of entries) {
    const { photos } = unwrap(await call(entryPhotosEndpoint, { params: entry }));
    entry.photos = await Promise.all(
      photos.map(async ({ url }) =>
        Buffer.from(await (await fetch(server.url + url)).arrayBuffer()),
      ),
    );
  }
  return entries;
}

test("a backup taken under writes restores the same wines, cellars, photos and logins", async () => {
  const [source, target] = [await install(), await install()];
  const server = await source.serve("--samples");
  const { token, call, email, password } = await signUp(server);
  const wine = await sampleWine(server);
  async function addEntryWithPhoto() {
    const params = { id: randomUUID() };
    unwrap(await call(editEntryEndpoint, { params, body: { wineId: wine.id, notes: params.id } }));
    unwrap(await call(addEntryPhotoEndpoint, { params, form: await sidewaysPhotoForm() }));
  }
  await addEntryWithPhoto();
  const folder = `${source.dataDir}-backup`;
  let backedUp;
  void source.run("backup", folder).then((result) => (backedUp = result));
  while (!backedUp) await addEntryWithPhoto();
  expect(backedUp).toMatchObject({ status: 0 });
  expect(await target.run("restore", folder)).toMatchObject({ status: 0 });

  const restored = await target.serve();
  expect(await sampleWine(restored)).toEqual(wine);
  expect((await fetch(restored.url + wine.labelImageUrl)).status).toBe(200);
  const again = await (await postAuth(restored, "sign-in/email", { email, password })).json();
  const [written, kept] = [await cellarOn(server, token), await cellarOn(restored, again.token)];
  // The backup is of one instant, at which the newest entry may not have had its photo yet.
  const whole = kept.at(-1).photos.length > 0 ? kept : kept.slice(0, -1);
  expect(whole).toEqual(written.slice(0, Math.max(1, whole.length)));
  expect((await target.run("restore", folder)).stderr).toContain("Stop it, then restore");

  await restored.stop();
  expect(await target.run("restore", folder)).toMatchObject({ status: 0 });
  expect(readdirSync(target.dataDir).join()).toContain("before-restore");
});

test("shutdown refuses new requests, finishes one under way and saves the scan counts", async () => {
  const installation = await install();
  const server = await installation.serve();
  const { token, call } = await signUp(server);
  const headers = { authorization: `Bearer ${token}`, expect: "100-continue" };
  const underWay = request(`${server.url}/api/v1/me`, { method: "PATCH", headers });
  const unused = connect(Number(new URL(server.url).port), "127.0.0.1").resume();
  await Promise.all([once(underWay, "continue"), once(unused, "connect")]);
  const { gtin } = SAMPLE_BOTTLES.unknown;
  for (let times = 0; times < 3; times++) unwrap(await scan(server, gtin));

  const stopped = server.stop();
  await once(unused, "close");
  await expect.poll(async () => (await call(meEndpoint)).error?.code, PATIENTLY).toBe("offline");
  const [answer] = await once(underWay.end('{"province":"YT"}'), "response");
  expect(answer.resume().statusCode).toBe(200);
  await stopped;

  expect(server.process.exitCode).toBe(0);
  expect(await rowsOf(installation, "users")).toMatchObject([{ province: "YT" }]);
  expect(await rowsOf(installation, "scanCounts")).toMatchObject([{ gtin, scans: 3 }]);
});

test("a busy port gives one line and writes nothing", async () => {
  const { url } = await (await install()).serve();
  const late = newInstallation({ PORT: new URL(url).port });
  onTestFinished(late.remove);
  expect(await late.run("serve")).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^Port .* is in use.*\n$/),
  });
  expect(existsSync(late.dataDir)).toBe(false);
});
