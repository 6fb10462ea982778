import { unwrap } from "@wrs/api-client/outcome";
import { scanEndpoint } from "@wrs/schemas/scan";
import {
  approveSubmissionEndpoint,
  ownSubmissionsEndpoint,
  rejectSubmissionEndpoint,
  submissionQueueEndpoint,
  submitWineEndpoint,
} from "@wrs/schemas/submission";
import { v7 } from "uuid";
import { afterAll, expect, test } from "vitest";
import { discardPhotos } from "@/outside/photos";
import { drawSampleLabel } from "@/samples/label-art";
import { sampleGtin } from "@/samples/sample-bottles";
import { startBackend } from "./helpers/backend";

const backend = await startBackend();
const shopper = await backend.signUp();
const editor = await backend.signUp({ role: "editor" });
const label = await drawSampleLabel({
  producer: "Sample Cellars",
  name: "Foghorn",
  year: "2024",
  region: "Sample Valley",
});
const photo = new File([new Uint8Array(label)], "label.jpg");
afterAll(() => backend.stop());

function submit(fields: Record<string, string | File>, from = shopper) {
  const form = new FormData();
  for (const [name, value] of Object.entries({ name: "Foghorn", ...fields }))
    form.append(name, value);
  return from.call(submitWineEndpoint, { form });
}
const approve = (id: string, body) =>
  editor.call(approveSubmissionEndpoint, { params: { id }, body });
const scan = async (code: string) =>
  unwrap(await backend.call(scanEndpoint, { query: { code, province: "BC" } }));
const red = (name: string) => ({ name, style: "red", vintage: "2024" });

test("a retry adds nothing, and another user can't read it by its id", async () => {
  const fields = { id: v7(), barcode: "0 50000-46391 6", vintage: "nv" };
  await submit(fields);
  expect(unwrap(await submit(fields))).toMatchObject({
    state: "pending",
    barcode: "00050000463916",
    nonVintage: true,
  });
  expect(unwrap(await shopper.call(ownSubmissionsEndpoint, {})).items).toHaveLength(1);
  expect(await submit(fields, editor)).toMatchObject({ error: { code: "conflict" } });
  expect(await scan("050000463916")).toMatchObject({ result: "unknown" });
});

test.each([
  [{}, "invalid"],
  [{ barcode: "12345" }, "invalid"],
  [{ barcode: sampleGtin(1), vintage: "0000" }, "invalid"],
  [{ photo: new File(["text"], "label.jpg") }, "invalid"],
  [{ barcode: sampleGtin(1), wineId: v7() }, "not_found"],
])("bad submission %# is refused", async (fields, code) => {
  expect(await submit(fields)).toMatchObject({ error: { code } });
});

test("of two approvals at once the second is told so, and there is one wine, whose label outlives the submitter", async () => {
  const leaver = await backend.signUp();
  const { id } = unwrap(await submit({ barcode: sampleGtin(2), photo }, leaver));
  const names = ["Twin A", "Twin B"];
  const outcomes = await Promise.all(names.map((name) => approve(id, { wine: red(name) })));
  const won = outcomes.findIndex(({ ok }) => ok);
  const first = unwrap(outcomes[won]);
  expect(outcomes[1 - won]).toMatchObject({
    error: { code: "conflict", message: expect.stringContaining(names[won]) },
  });
  expect(unwrap(await approve(id, { wine: red(names[won]) })).wineId).toBe(first.wineId);
  expect(await approve(id, { wine: red(names[won]), sizeMl: 375 })).toMatchObject({ ok: false });
  expect(
    await backend.db.selectFrom("families").select("id").where("name", "like", "Twin%").execute(),
  ).toHaveLength(1);

  const owned = await backend.db
    .selectFrom("photos")
    .select("key")
    .where("userId", "=", leaver.id)
    .execute();
  await discardPhotos(
    backend.services,
    owned.map(({ key }) => key),
  );
  await backend.db.deleteFrom("users").where("id", "=", leaver.id).execute();
  const answer = await scan(sampleGtin(2));
  expect(answer).toMatchObject({ wine: { id: first.wineId, vintage: 2024 } });
  expect((await backend.app.request(answer["wine"].labelImageUrl)).status).toBe(200);
}, 60_000);

test("a barcode in use needs confirming, unless it goes to the same wine", async () => {
  const barcode = sampleGtin(3);
  const [first, second, third] = (await Promise.all([1, 2, 3].map(() => submit({ barcode })))).map(
    unwrap,
  );
  const { wineId } = unwrap(await approve(first.id, { wine: red("First") }));
  expect(await approve(second.id, { wine: red("Second") })).toMatchObject({
    error: { code: "conflict" },
  });
  const { items } = unwrap(await editor.call(submissionQueueEndpoint, { query: {} }));
  expect(items.find(({ id }) => id === second.id)).toMatchObject({
    barcodeUsedBy: [{ id: wineId }],
  });
  expect(unwrap(await approve(third.id, { wine: { id: wineId } })).wineId).toBe(wineId);
  await approve(second.id, { wine: red("Second"), shareBarcode: true });
  expect(await scan(barcode)).toMatchObject({ result: "choose" });
});

test("only an editor rejects, and a rejection stands", async () => {
  const { id, photoUrl } = unwrap(await submit({ photo }));
  expect(await shopper.call(rejectSubmissionEndpoint, { params: { id } })).toMatchObject({
    error: { code: "forbidden" },
  });
  await editor.call(rejectSubmissionEndpoint, { params: { id } });
  expect((await backend.app.request(photoUrl!)).status).toBe(404);
  expect(await approve(id, { wine: red("Late") })).toMatchObject({ error: { code: "conflict" } });
});

test("the queue pages oldest first, with none twice", async () => {
  const ids: string[] = [];
  for (let n = 0; n < 25; n++) ids.push(unwrap(await submit({ barcode: sampleGtin(100 + n) })).id);
  const first = unwrap(await editor.call(submissionQueueEndpoint, { query: {} }));
  const rest = unwrap(
    await editor.call(submissionQueueEndpoint, { query: { cursor: first.nextCursor! } }),
  );
  expect([...first.items, ...rest.items].map(({ id }) => id).slice(-25)).toEqual(ids);
  expect(rest.nextCursor).toBeNull();
});

test("sending a pending submission again corrects it, and a decided one stays", async () => {
  const fields = { id: v7(), barcode: sampleGtin(4), photo };
  const first = unwrap(await submit({ ...fields, vintage: "2012" }));
  expect(unwrap(await submit({ ...fields, vintage: "2021" })).vintage).toBe(2021);
  expect((await backend.app.request(first.photoUrl!)).status).toBe(404);
  await editor.call(rejectSubmissionEndpoint, { params: { id: fields.id } });
  expect(unwrap(await submit({ ...fields, vintage: "2020" }))).toMatchObject({
    state: "rejected",
    vintage: 2021,
  });
});

test("a 2025 proposed for the listed 2024 is filed as a 2025 of that wine", async () => {
  const listed = unwrap(await submit({ barcode: sampleGtin(5) }));
  const { wineId } = unwrap(await approve(listed.id, { wine: red("Yearly") }));
  for (const [n, year, vintage] of [
    [6, {}, 2025],
    [7, { vintage: "2023" }, 2023],
    [8, { vintage: "" }, 2024],
  ] as const) {
    const { id } = unwrap(
      await submit({ barcode: sampleGtin(n), vintage: "2025", wineId: wineId! }),
    );
    await approve(id, { wine: { id: wineId, ...year } });
    expect(await scan(sampleGtin(n))).toMatchObject({ wine: { name: "Yearly", vintage } });
  }
});

test("a year that can't be is refused at its field, and a HEIC by name", async () => {
  const refused = await submit({ barcode: sampleGtin(9), vintage: "1021" });
  expect(Object.keys(refused["error"].fields)).toEqual(["vintage"]);
  const heic = new File(["\0\0\0\x18ftypheic\0\0\0\0mif1heic"], "label.jpg");
  expect((await submit({ photo: heic }))["error"].message).toContain("HEIC");
});
