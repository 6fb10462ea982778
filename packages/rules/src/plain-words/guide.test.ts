import { expect, it } from "vitest";
import { TERMS } from "../catalogue/terms";
import { readSugar, retailerSweetnessOf } from "./sweetness";
import { checkPlainLanguage } from "./check";
import { guideFor } from "./guide";
import { COUNTRIES } from "./guides/countries";
import { GRAPE_GUIDES } from "./guides/grapes";
import { HINTS, KINDS, STYLE_GUIDES } from "./guides/kinds";
import { APPELLATIONS, REGIONS } from "./guides/places";

const wine = (name, style, facts = {}) => ({
  name,
  style,
  grape: null,
  region: "",
  country: "",
  ...facts,
});

it.each([
  [wine("Sample Riesling Icewine", "dessert"), "Icewine"],
  [wine("Chablis Chardonnay", "white"), "Chablis"],
  [wine("Mendoza Malbec", "red"), "Malbec"],
  [wine("Sample Cabernet", "red", { grape: "Cabernet Sauvignon" }), "Cabernet Sauvignon"],
  [wine("Shiraz Cabernet", "red"), "Shiraz and Cabernet"],
  [wine("Sample", "red", { region: "Douro" }), "Douro"],
  [wine("Old Port Road", "red", { country: "Chile" }), "Chilean red wine"],
  [wine("Sample Morgon", "red"), "Beaujolais"],
  [wine("Sample Pommard", "red", { country: "France" }), "Burgundy"],
  [wine("Sample", "white", { country: "Italie" }), "Italian white wine"],
  [wine("Sample", "rosé"), "rosé wine"],
])("picks the most telling guide for %o", (facts, subject) =>
  expect(guideFor(facts).subject).toBe(subject),
);

const coded = (sweetnessCode, sugarGl = null) =>
  retailerSweetnessOf({ retailer: "Sample", sweetnessCode, sugarGl });

it("explains a retailer's sweetness code or sugar, and ignores a code that it doesn't know", () => {
  const measures = [
    coded("00"),
    coded("10"),
    coded("xd"),
    coded("NA"),
    coded(null, "<1.2"),
    coded(null, ">60"),
  ];
  expect(measures.map((measure) => measure?.meaning)).toEqual([
    "Dry",
    "Very sweet",
    "Very dry",
    undefined,
    "Dry",
    "Sweet",
  ]);
  expect(["2,4 g/L", "> 60 g/L", "10.0", "lots", "-3"].map(readSugar)).toEqual([
    "2.4",
    ">60",
    "10",
    null,
    null,
  ]);
});

it("never contradicts the retailer's sweetness", () => {
  for (const { name } of TERMS)
    for (const style of ["red", "white", "dessert"]) {
      expect(guideFor(wine(name, style), coded("9")).text).not.toMatch(/\bdry\b|not sweet/i);
      expect(guideFor(wine(name, style), coded("0")).text).not.toMatch(/(?<!not )\bsweet\b/i);
    }
});

it("writes its guides in plain words", () => {
  const tables = [GRAPE_GUIDES, KINDS, HINTS, APPELLATIONS, REGIONS, COUNTRIES];
  const prose = tables.flatMap((table) =>
    table.split("\n").flatMap((row) => row.split("|").slice(1)),
  );
  expect([...prose, ...Object.values(STYLE_GUIDES)].flatMap(checkPlainLanguage)).toEqual([]);
});
