import { unwrap } from "@wrs/api-client/outcome";
import { drawSampleLabel } from "@wrs/backend/samples/label-art";
import { code } from "@wrs/backend/tests/helpers/imports";
import { startLoopback } from "@wrs/backend/tests/helpers/loopback";
import { changeMeEndpoint, meEndpoint, signOutEndpoint } from "@wrs/schemas/account";
import { listingCollection } from "@wrs/schemas/admin/listings";
import {
  familyCollection,
  familySheetEndpoint,
  removeLabelEndpoint,
  uploadLabelEndpoint,
} from "@wrs/schemas/admin/wines";
import { pushTokenEndpoint } from "@wrs/schemas/alert";
import { setLikedEndpoint } from "@wrs/schemas/like";
import { searchEndpoint } from "@wrs/schemas/search";
import { labelMatchEndpoint } from "@wrs/schemas/vision";
import { describe, expect, onTestFinished, test } from "vitest";
import {
  clientOf,
  formOf,
  inDatabase,
  install,
  onPostgres,
  PATIENTLY,
  postAuth,
  query,
  rowsOf,
  sampleWine,
  scan,
  signUp,
  signUpEditor,
} from "./helpers";

const WINE = { name: "Millrace Merlot", producer: "Quiet Otter", style: "red", vintage: 2021 };

function serveTwo(installation, ...args) {
  return Promise.all([installation.serve(...args), installation.serve(...args)]);
}

async function outsideService(answer) {
  const service = await startLoopback(answer);
  onTestFinished(service.stop);
  return service.url;
}

async function search(server, q) {
  return unwrap(await clientOf(server)(searchEndpoint, { query: { ...query, q } })).items;
}

describe.runIf(onPostgres)("two servers on one PostgreSQL and one data folder", () => {
  test("started at once on an empty database, load the samples once and share sessions", async () => {
    const installation = await install();
    const [first, second] = await serveTwo(installation, "--samples");
    const wine = await sampleWine(first);
    expect(await sampleWine(second)).toEqual(wine);
    expect((await fetch(second.url + wine.labelImageUrl)).status).toBe(200);
    expect(await search(second, "pinot")).toEqual(await search(first, "pinot"));
    expect(await rowsOf(installation, "labels")).toHaveLength(
      (await rowsOf(installation, "wines")).length,
    );

    const { email, password } = await signUp(first);
    const { token } = await (await postAuth(second, "sign-in/email", { email, password })).json();
    expect((await clientOf(first, token)(meEndpoint)).data.email).toBe(email);
    unwrap(await clientOf(second, token)(signOutEndpoint));
    expect((await clientOf(first, token)(meEndpoint)).error.code).toBe("unauthenticated");

    await Promise.all([first.stop(), second.stop()]);
    expect(first.logs() + second.logs()).not.toContain('"level":50');
  });

  test("share one rate limit, and one allowance of outside lookups", async () => {
    let lookups = 0;
    const BARCODE_SOURCE_URL = await outsideService(() => {
      lookups++;
      return Response.json({ product: { product_name: "Outside Red" } });
    });
    const servers = await serveTwo(await install({ RATE_LIMIT: "on", BARCODE_SOURCE_URL }));
    const inTurn = (length, send) =>
      Promise.all(Array.from({ length }, (_, turn) => send(servers[turn % 2], turn)));

    const tries = await inTurn(310, (server) => postAuth(server, "sign-in/email", {}));
    expect(tries.filter(({ status }) => status === 429)).toHaveLength(10);

    const scans = await inTurn(40, (server, turn) => scan(server, code(turn)));
    expect(scans.map(({ data }) => data.result)).toEqual(Array(40).fill("unknown"));
    expect(lookups).toBe(15);
  });

  test("each finds by name and by label what an editor changed on the other", async () => {
    const installation = await install();
    const [first, second] = await serveTwo(installation);
    const { call } = await signUpEditor(installation, first);
    const label = formOf("photo", await drawSampleLabel({ ...WINE, region: "", year: "2021" }));
    const matched = async () =>
      unwrap(await clientOf(second)(labelMatchEndpoint, { form: label })).candidates;
    expect([await search(second, "millrace"), await matched()]).toEqual([[], []]);

    const params = unwrap(await call(familyCollection.add, { body: WINE }));
    unwrap(await call(uploadLabelEndpoint, { params, form: label }));
    expect(await search(second, "millrace")).toMatchObject([params]);
    expect(await matched()).toMatchObject([{ wineId: params.id }]);

    const { version, labels } = unwrap(await call(familySheetEndpoint, { params }));
    const body = { ...WINE, name: "Weir Merlot" };
    unwrap(await call(familyCollection.save, { params, query: { version }, body }));
    unwrap(await call(removeLabelEndpoint, { params: labels[0] }));
    expect(await search(second, "weir")).toMatchObject([{ ...params, name: body.name }]);
    expect(await matched()).toEqual([]);
  });

  test("raise one alert for a sale, and send one push", async () => {
    const pushed = [];
    const EXPO_PUSH_URL = await outsideService(async (request) => {
      pushed.push(...(await request.json()));
      return Response.json({ data: [{ status: "ok", id: `ticket-${pushed.length}` }] });
    });
    const installation = await install({ EXPO_PUSH_URL });
    let servers = [await installation.serve()];
    const { call } = await signUpEditor(installation, servers[0]);
    const { id } = unwrap(await call(familyCollection.add, { body: WINE }));
    unwrap(await call(changeMeEndpoint, { body: { ...query, notifySale: true } }));
    unwrap(await call(pushTokenEndpoint, { body: { token: "ExpoPushToken[one]" } }));
    unwrap(await call(setLikedEndpoint, { params: { id }, body: { liked: true } }));
    const sale = { retailer: "bcliquor", sku: "1", wineId: id, priceCents: 2000, saleCents: 1500 };
    unwrap(await call(listingCollection.add, { body: sale }));

    const stopAll = () => Promise.all(servers.map((server) => server.stop()));
    const alerts = () => rowsOf(installation, "alerts");
    // A server tries every due job as it starts, which spares the wait for their next turn.
    for (const outcome of [alerts, () => pushed]) {
      await stopAll();
      await inDatabase(installation, (db) => db.deleteFrom("jobLeases").execute());
      servers = await serveTwo(installation);
      await expect.poll(outcome, PATIENTLY).not.toEqual([]);
    }
    await stopAll();
    expect(await alerts()).toHaveLength(1);
    expect(pushed).toMatchObject([{ to: "ExpoPushToken[one]", data: { wineId: id } }]);
  });
});
