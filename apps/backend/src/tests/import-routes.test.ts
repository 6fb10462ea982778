import * as routes from "@wrs/schemas/imports";
import { afterEach, beforeEach, expect, it, vi } from "vitest";
import { startBackend, type Backend } from "./helpers/backend";
import { code, importsOn } from "./helpers/imports";

let backend: Backend;
let call;

beforeEach(async () => {
  backend = await startBackend({ at: "2027-01-06T20:00:00Z" });
  const editor = await backend.signUp({ role: "editor" });
  call = async (endpoint, input = {}) => {
    const outcome = await editor.call(endpoint, input);
    if (!outcome.ok) throw new Error(outcome.error.message);
    return outcome.data;
  };
});
afterEach(() => backend.stop());

const target = { kind: "prices", retailer: "bcliquor" };

async function upload(text: string) {
  const form = new FormData();
  form.set("file", new File([text], "list.csv"));
  return call(routes.uploadImportFileEndpoint, { query: target, form });
}

async function run(body) {
  const { id } = await call(routes.startImportEndpoint, {
    body: { ...target, asOf: "2027-01-05", ...body },
  });
  const read = () => call(routes.importRunEndpoint, { params: { id } });
  await vi.waitUntil(async () => ["done", "failed"].includes((await read()).state), 50_000);
  return read();
}

it("uploads, maps, previews, commits and undoes a price list", async () => {
  const text = `Item,name,style,barcode,Cost\n1,Test Wine,red,${code(1)},1999\n2,Test Two,red,,=1+1\n`;
  const { fileId, missing } = await upload(text);
  expect(missing).toEqual(["price"]);
  const mapping = { columns: { sku: "Item", price: { from: "Cost", cents: true } } };
  const { scan } = importsOn(backend);

  expect((await run({ fileId, mapping, dryRun: true })).summary).toMatchObject({
    created: 1,
    rejected: 1,
  });
  expect(await scan(1)).toEqual([]);
  const params = { id: (await run({ fileId, mapping, dryRun: false })).id };
  expect(await scan(1)).toMatchObject([{ price: { shownCents: 1999 } }]);
  expect(await upload(text)).toMatchObject({ mappingSource: "saved", missing: [] });
  expect(
    (await call(routes.importIssuesEndpoint, { params, query: { level: "rejected" } })).items,
  ).toMatchObject([{ line: 3 }]);
  expect((await call(routes.importIssuesCsvEndpoint, { params })).csv).toContain(
    '3,rejected,"The price',
  );

  await call(routes.undoImportEndpoint, { params });
  expect(await scan(1)).toEqual([]);
  expect((await call(routes.importLogEndpoint, { query: {} })).items).toMatchObject([
    { state: "undone" },
  ]);
});
