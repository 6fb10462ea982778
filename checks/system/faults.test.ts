import { existsSync, readdirSync } from "node:fs";
import { connectApi } from "@wrs/api-client/connect";
import { SAMPLE_BOTTLES } from "@wrs/backend/seeds/sample-bottles";
import { createScratchDatabase } from "@wrs/backend/tests/helpers/postgres";
import { likesEndpoint, setLikedEndpoint } from "@wrs/schemas/like";
import { scanEndpoint } from "@wrs/schemas/scan";
import { searchEndpoint } from "@wrs/schemas/search";
import { expect, onTestFinished, test } from "vitest";
import { newInstallation } from "../support/built-server";

const query = { province: "BC" };
const clientOf = ({ url }, token = null) => connectApi({ baseUrl: url, fetch, token: () => token });

async function install() {
  const database = await createScratchDatabase();
  const installation = newInstallation({ DATABASE_URL: database?.url });
  onTestFinished(() => installation.remove().then(database?.drop));
  return installation;
}

async function signUp({ url }) {
  const body = JSON.stringify({
    name: "tester",
    email: "tester@example.com",
    password: "a long test password",
  });
  return (await (await fetch(`${url}/api/auth/sign-up/email`, { method: "POST", body })).json())
    .token;
}

test("writes that were acknowledged before kill -9 are there on a second server", async () => {
  const installation = await install();
  const first = await installation.serve("--samples");
  const second = await installation.serve();
  const token = await signUp(first);
  const call = clientOf(first, token);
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
  expect(first.logs() + second.logs()).not.toContain(token);
});

test("a backup taken while serving restores the same wines, photos and sign-ins", async () => {
  const [source, target] = [await install(), await install()];
  const scan = { query: { ...query, code: SAMPLE_BOTTLES.onSale.gtin } };
  const server = await source.serve("--samples");
  const token = await signUp(server);
  const { labelImageUrl, ...wine } = (await clientOf(server)(scanEndpoint, scan)).data.wine;
  const folder = `${source.dataDir}-backup`;
  expect(await source.run("backup", folder)).toMatchObject({ status: 0 });
  expect(await target.run("restore", folder)).toMatchObject({ status: 0 });

  const restored = await target.serve();
  expect((await clientOf(restored)(scanEndpoint, scan)).data.wine).toMatchObject(wine);
  expect((await fetch(restored.url + labelImageUrl)).status).toBe(200);
  expect((await clientOf(restored, token)(likesEndpoint, { query })).ok).toBe(true);
  expect((await target.run("restore", folder)).stderr).toContain("Stop it, then restore");

  await restored.stop();
  expect(restored.process.exitCode).toBe(0);
  expect(await target.run("restore", folder)).toMatchObject({ status: 0 });
  expect(readdirSync(target.dataDir).join()).toContain("before-restore");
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
