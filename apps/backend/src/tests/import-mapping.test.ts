import { outlineImportFileEndpoint, uploadImportFileEndpoint } from "@wrs/schemas/imports";
import { writeXlsx } from "hucre/xlsx";
import { expect, it } from "vitest";
import { startEditing } from "./helpers/editing";
import { importsOn } from "./helpers/imports";

const { backend, must } = await startEditing();
const { load } = importsOn(backend);
const target = { kind: "prices", retailer: "lcbo" } as const;

function upload(content, kind = "prices") {
  const form = new FormData();
  form.set("file", new File([content], "list.csv"));
  return must(uploadImportFileEndpoint, { query: { ...target, kind }, form });
}

const notes = (mark) => `"${[..."abcdefghijkl"].map((word) => `${word}${word}`).join(`${mark} `)}"`;

it.each([
  [",", ";", ""],
  [";", ",", "January list;;;\nTest Shop;2027;;\n\n"],
  ["\t", ",", "January list, as printed\n"],
])("finds unknown headers between %j, over notes full of %j", async (separator, mark, title) => {
  const headers = ["Ref", "Label", "Tag", "Remarks"];
  const rows = [headers, ...[1, 2, 3].map((sku) => [sku, "Test Red", "9.95", notes(mark)])];
  const outline = await upload(title + rows.map((row) => `${row.join(separator)}\n`).join(""));
  expect(outline).toMatchObject({ headers, mapping: { header: { separator } } });
});

it("takes no cell's list of categories for the header", async () => {
  const rows = [1, 2, 3].map((sku) => `${sku},Test Red,9.95,"Ripe, dry",Shop|Wine|Country|Chile\n`);
  const { headers } = await upload(`Ref,title,Tag,Remarks,Shelves\n${rows.join("")}`);
  expect(headers).toEqual(["Ref", "title", "Tag", "Remarks", "Shelves"]);
});

it.each([
  ["prices", "Code SAQ;Titre;Prix;UPC;Sucre", ["sku", "name", "price", "barcode", "sugar_g_l"]],
  ["prices", "Item No,title,web_price,web_final_price", ["sku", "name", "price", "sale_price"]],
  ["stores", "Store No,Nom,Latitude,Longitude", ["store", "name", "lat", "lng"]],
])("suggests the columns of %s headed %s", async (kind, header, columns) => {
  const { headers, mapping, missing } = await upload(`${header}\n`, kind);
  expect(columns.map((column) => mapping.columns[column])).toEqual(headers);
  expect(missing).toEqual([]);
});

it("takes a review's id for no SKU", async () => {
  const { mapping } = await upload("id,title,points,description,critic\n", "reviews");
  expect(mapping.columns).toEqual({
    name: "title",
    score: "points",
    text: "description",
    reviewer: "critic",
  });
});

it("reads the header where the editor says it is", async () => {
  const rows = [
    ["Shop", "Town", "Month"],
    ["Ref", "Label", "2027"],
    [1, "Test Red", 9.95],
  ];
  const sheets = [
    {
      name: "Notes",
      rows: [
        ["sku", "name"],
        [1, "None"],
      ],
    },
    { name: "List", rows },
  ];
  const workbook = await writeXlsx({ sheets });
  const { fileId: id, sheetNames } = await upload(workbook);
  expect(sheetNames).toEqual(["Notes", "List"]);

  const body = { ...target, header: { sheet: "List", line: 2 } };
  const { headers, mapping } = await must(outlineImportFileEndpoint, { params: { id }, body });
  expect(headers).toEqual(["Ref", "Label", "2027"]);
  const columns = { sku: "Ref", name: "Label", price: "2027", style: { default: "red" } };
  expect(
    await load("prices", workbook, { mapping: { ...mapping, columns }, dryRun: true }),
  ).toMatchObject({ created: 1, rejected: [], warnings: [] });
});

it("names the columns that an import ignored, and what they may be", async () => {
  const { warnings } = await load("prices", "sku,name,style,price,UPC,Aisle\n1,Test,red,9,,4\n");
  expect(warnings).toEqual([
    { line: 1, reason: "These columns were ignored: UPC (perhaps barcode), Aisle." },
  ]);
});

it("asks an editor for a missing date without naming a command's option", async () => {
  const undated = (origin) =>
    load("prices", "sku,name,style,price\n1,Test,red,9\n", { origin, asOf: undefined });
  await expect(undated("console")).rejects.toThrow(/were seen\.$/);
  await expect(undated("command")).rejects.toThrow("--as-of");
});
