import { expect, it } from "vitest";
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
  const tables = [GRAPE_GUIDES, KINDS, HINTS, APPELLATIONS, REGIONS, COUNTRIES];
  const prose = tables.flatMap((table) =>
    table.split("\n").flatMap((row) => row.split("|").slice(1)),
  );
  expect([...prose, ...Object.values(STYLE_GUIDES)].flatMap(checkPlainLanguage)).toEqual([]);
});
