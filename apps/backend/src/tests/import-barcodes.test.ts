import { afterEach, beforeEach, expect, test } from "vitest";
import { undoRun } from "@/imports/undo";
import { startBackend, type Backend } from "./helpers/backend";
import { code, importsOn, priceList } from "./helpers/imports";

let backend: Backend;
let { load, undoLast, scan } = {} as ReturnType<typeof importsOn>;
beforeEach(async () => {
  backend = await startBackend({ at: "2027-01-06T20:00:00Z" });
  ({ load, undoLast, scan } = importsOn(backend));
});
afterEach(() => backend.stop());

const codes = (...rows: [number, string][]) => ["SKU,Barcode", ...rows].join("\n");
const skusOf = async (number: number) => (await scan(number)).map(({ price }) => price?.sku);

test("codes open their SKUs, each row is counted once, and bad rows say why", async () => {
  await load("prices", priceList(2));
  const file = codes(
    [1, `${code(11)}|${code(12)}|123`],
    [1, code(11)],
    [2, code(2)],
    [9, code(19)],
    [2, "6.2699E+11"],
    [2, ""],
  );
  await load("barcodes", file, { dryRun: true });
  expect(await skusOf(11)).toEqual([]);
  expect(await load("barcodes", file)).toMatchObject({
    created: 1,
    unchanged: 2,
    warnings: [{ line: 2 }],
    rejected: [
      { line: 5, reason: 'The retailer has no SKU "9". Import its prices first.' },
      { line: 6, reason: expect.stringContaining("spreadsheet") },
      { line: 7, reason: "The barcode is missing." },
    ],
  });
  expect([await skusOf(11), await skusOf(12)]).toEqual([["1"], ["1"]]);
  expect(await load("barcodes", file)).toMatchObject({ created: 0, unchanged: 3 });
});

test.each([
  ["gives barcodes", [",barcode", `,${code(1)}`, `,${code(2)}`]],
  ["gives none", ["", "", ""]],
])("a code prices its own bottle with no size, through a later list that %s", async (_, more) => {
  const list = ["sku,name,style,price", "1,Test Alder,red,12", "2,Test Alder,red,25"]
    .map((row, at) => row + more[at])
    .join("\n");
  await load("prices", list);
  await load("barcodes", codes([1, code(11)], [2, code(12)]));
  expect(await load("prices", list)).toMatchObject({ unchanged: 2 });
  expect([await skusOf(11), await skusOf(12)]).toEqual([["1"], ["2"]]);
});

test("another wine's code is shared with a warning, until the import is undone", async () => {
  await load("prices", priceList(2));
  const { warnings } = await load("barcodes", codes([1, code(2)]));
  expect(warnings).toEqual([{ line: 2, reason: expect.stringContaining("Test Wine 2") }]);
  expect(await skusOf(2)).toEqual(["1", "2"]);
  await undoLast();
  expect([await skusOf(1), await skusOf(2)]).toEqual([["1"], ["2"]]);
});

test("undoing codes leaves the prices that came since", async () => {
  const runId = crypto.randomUUID();
  await load("prices", priceList(1));
  await load("barcodes", codes([1, code(11)]), { runId });
  await load("prices", priceList(1, 21), { asOf: "2027-01-06" });
  await undoRun(backend.services, runId);
  expect(await scan(11)).toEqual([]);
  expect(await scan(1)).toMatchObject([{ price: { shownCents: 2100, asOf: "2027-01-06" } }]);
});

test("a SKU takes at most 100 codes", async () => {
  await load("prices", priceList(1));
  const rows = Array.from({ length: 100 }, (_, at): [number, string] => [1, code(100 + at)]);
  expect((await load("barcodes", codes(...rows))).rejected).toHaveLength(100);
  expect(await load("barcodes", codes(...rows.slice(1)))).toMatchObject({ created: 99 });
});
