import fc from "fast-check";
import { strToU8, unzipSync, zipSync } from "fflate";
import { writeXlsx } from "hucre/xlsx";
import iconv from "iconv-lite";
import { afterAll, describe, expect, it } from "vitest";
import { startBackend } from "./helpers/backend";
import { importsOn } from "./helpers/imports";

const backend = await startBackend({ at: "2027-01-06T20:00:00Z" });
afterAll(backend.stop);
const { load } = importsOn(backend);
const preview = (content, kind = "prices") => load(kind, content, { dryRun: true });
const lines = (count, line) => Array.from({ length: count }, (_, at) => line(at + 1)).join("\n");

describe("a last row with no line break", () => {
  const priceLast = `sku,name,style,price\n${lines(20, (n) => `${n},Test ${n},red,${n + 79}.99`)}`;
  const saleLast = `sku,name,style,price,sale_price\n${lines(3, (n) => `${n},Test,red,99.99,`)}`;

  it("is refused wherever it is cut, and stores nothing", async () => {
    for (const file of [priceLast, saleLast])
      for (let end = file.lastIndexOf("\n") + 2; end < file.length; end++)
        await expect(load("prices", file.slice(0, end)), `at ${end}`).rejects.toThrow("cut short");
    expect(await backend.db.selectFrom("listings").selectAll().execute()).toEqual([]);
  });

  it.each([
    ["whole", priceLast],
    ["blank in its last cell, as others are", saleLast],
    ["in whole dollars, as others are", `${priceLast}\n21,Test,red,15\n22,Test,red,20`],
    ["in whole dollars in a short file", "sku,name,style,price\n1,A,red,19.99\n2,B,red,20"],
    ["short, as others are", `${saleLast}\n4,Test,red,9\n5,Test,red,9`],
  ])("is taken when it is %s", async (_, file) => {
    expect(await preview(file)).toMatchObject({ created: file.split("\n").length - 1 });
  });
});

describe("quotation marks", () => {
  it.each([
    ['1,"Test A,red,9\n2,Test B,red,9\n3,Test C",red,9', 4],
    ['1,"Test A,red,9\n2,"Test, B",red,9\n3,Test C,red,9', 3],
    ['1,"Test, A,red,9\n2,"Test, B",red,9', 3],
    ['1,Test A,"red,9\n2,"Test, B, C",red,9', 3],
    ['1,Test A,red,"9\n2,Test B,red,9"', 3],
  ])("refuse a file where they swallow rows: %j", async (rows, last) => {
    await expect(preview(`sku,name,style,price\n${rows}\n`)).rejects.toThrow(
      `on line 2 joins the rows down to line ${last}`,
    );
  });

  it("keep a text of several lines whole, in any column", async () => {
    const word = fc.constantFrom("Ripe", "plum,", "oak,", "of 2019,", "90 points", "\n", '""big""');
    const cases = fc.tuple(fc.array(word, { maxLength: 30, size: "max" }), fc.nat(4));
    const check = async ([words, at]) => {
      const header = ["name", "style", "score", "reviewer"].toSpliced(at, 0, "text");
      const row = ["Test", "red", "90", "Test Critic"].toSpliced(
        at,
        0,
        `"Dry ${words.join(" ")}."`,
      );
      expect(await preview(`${header}\n${row}\n`, "reviews")).toMatchObject({ created: 1 });
    };
    await fc.assert(fc.asyncProperty(cases, check), { seed: 1, numRuns: 25 });
  });
});

describe("accents of another character set", () => {
  const NAMES = [
    "Château Essai",
    "Essai Rosé",
    "Côte d'Essai",
    "Viña Prueba",
    "Rosé d'Été",
    "Essai Réserve",
    "Essai-à-Vent",
  ];
  const file = `sku,name,style,price\n${NAMES.map((name, at) => `${at},${name},red,9\n`).join("")}`;

  it.each([
    ["Macintosh", iconv.encode(file, "macintosh")],
    ["MS-DOS", iconv.encode(file.replace("É", "é"), "cp850")],
    ["twice", Buffer.from(iconv.decode(Buffer.from(file), "windows-1252"))],
  ])("reject the name, and say %s", async (cause, bytes) => {
    const { rejected } = await preview(bytes);
    expect(rejected.map(({ reason }) => reason)).toEqual(
      NAMES.map(() => expect.stringContaining(cause)),
    );
  });

  it("never vanish from a name", async () => {
    const bytes = iconv.encode("sku,name,style,price\n1,Essai Carmenère,red,9\n", "macintosh");
    const reason = await preview(bytes).then(({ rejected }) => rejected[0].reason, String);
    expect(reason).toContain("Macintosh");
  });

  it("are not seen in names that are only unusual", async () => {
    const names = [
      ...["Žilavka Test", "Test Šipon", "SÃO TESTE", "IRMÃ TESTE", "L’Haÿ d’Œil", "CHÂTEAU TEST"],
      ...["Test™ Red", "Test “Big” Red", "Côtes–du–Test", "Test — Red…", "Col•lecció Nº 1"],
    ];
    const rows = names.map((name, at) => `${at},${name},red,9\n`).join("");
    expect(await preview(`sku,name,style,price\n${rows}`)).toMatchObject({ rejected: [] });
  });
});

it.each([
  ["<b>Essai</b> Merlot", "Essai Merlot"],
  ["<span class=name>Essai<br/>Merlot</span>", "Essai Merlot"],
  ["&lt;i&gt;Essai&lt;/i&gt;&nbsp;Merlot", "Essai Merlot"],
  ["Essai 1<sup>er</sup> Cru", "Essai 1er Cru"],
  ["Essai <A Reserve>", "Essai <A Reserve>"],
])("reads the name %s, saved from a web page, as %s", async (written, name) => {
  const { examples } = await preview(`sku,name,style,price\n1,${written},red,9\n`);
  expect(examples[0].name).toBe(name);
});

it("leaves a terminal's colour codes out of a name", async () => {
  // A file with little else would pass for binary.
  const others = lines(20, (n) => `${n + 1},Test ${n},red,9`);
  const { examples } = await preview(
    `sku,name,style,price\n1,\x1b[32mEssai\x1b[0m,red,9\n${others}\n`,
  );
  expect(examples[0].name).toMatch(/^Essai\b/);
});

it.each([
  ["40 MB of distinct texts", "<si><t>a</t></si>", 6e6],
  ["100 times its size", "<si/>", 1e6],
])("refuses a workbook that unpacks to over %s", async (limit, text, count) => {
  const parts = unzipSync(await writeXlsx({ sheets: [{ name: "List", rows: [["sku", "name"]] }] }));
  parts["xl/sharedStrings.xml"] = strToU8(`<sst>${text.repeat(count)}</sst>`);
  await expect(preview(zipSync(parts, { level: 1 }))).rejects.toThrow(limit);
});
