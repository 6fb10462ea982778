import { expect, it } from "vitest";
import { checkPlainLanguage } from "./check";
import { guideFor } from "./guide";
import { COUNTRIES } from "./guides/countries";
import { RED_GRAPES, WHITE_GRAPES } from "./guides/grapes";
import { HINTS, KINDS, STYLE_GUIDES } from "./guides/kinds";
import { APPELLATIONS, REGIONS } from "./guides/places";
import { findAppellation, findGrapes } from "./wine-names";

const wine = (name, style, facts = {}) => ({
  name,
  style,
  grape: null,
  region: "",
  country: "",
  ...facts,
});

it("finds grapes and places in capitals without accents", () => {
  expect(findGrapes("GEWURZTRAMINER/PINOT GRIS - SAMPLE")).toEqual([
    "Gewürztraminer",
    "Pinot Gris",
  ]);
  expect(findGrapes("VINO NOBILE DI MONTEPULCIANO - SAMPLE")).toEqual([]);
  expect(findAppellation("ST. EMILION - CHATEAU SAMPLE")).toBe("Saint-Émilion");
  expect(findAppellation("SAMPLE BRUT")).toBeNull();
});

it("files a village under its region, and never a place under its neighbour", () => {
  const places = ["MORGON", "DAO", "NAHE", "MCLAREN VALE"].map(findAppellation);
  expect(places).toEqual(["Beaujolais", "Dão", "Nahe", "McLaren Vale"]);
  expect(guideFor(wine("Sample Nahe", "white")).subject).toBe("Nahe");
});

it.each([
  [wine("Sample Riesling Icewine", "dessert"), "Icewine"],
  [wine("Chablis Chardonnay", "white"), "Chablis"],
  [wine("Mendoza Malbec", "red"), "Malbec"],
  [wine("Sample Cabernet", "red", { grape: "Cabernet Sauvignon" }), "Cabernet Sauvignon"],
  [wine("Shiraz Cabernet", "red"), "Shiraz and Cabernet"],
  [wine("Sample", "red", { region: "Douro" }), "Douro"],
  [wine("Old Port Road", "red", { country: "Chile" }), "Chilean red wine"],
  [wine("Sample", "rosé"), "rosé wine"],
])("picks the most telling guide for %o", (facts, subject) =>
  expect(guideFor(facts).subject).toBe(subject),
);

it("explains a retailer's sweetness code, and ignores one that it doesn't know", () => {
  const meaningOf = (code) => guideFor(wine("Sample", "red"), code).retailerSweetness?.meaning;
  expect(["00", "10", "xd", "NA", null].map(meaningOf)).toEqual([
    "Dry",
    "Very sweet",
    "Very dry",
    undefined,
    undefined,
  ]);
});

it("writes its guides in plain words", () => {
  const tables = [RED_GRAPES, WHITE_GRAPES, KINDS, HINTS, APPELLATIONS, REGIONS, COUNTRIES];
  const prose = tables.flatMap((table) =>
    table.split("\n").flatMap((row) => row.split("|").slice(1)),
  );
  expect([...prose, ...Object.values(STYLE_GUIDES)].flatMap(checkPlainLanguage)).toEqual([]);
});
