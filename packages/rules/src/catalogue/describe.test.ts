import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { describeWine } from "./describe";
import { readPackaging } from "./packaging";
import { placesOf } from "./read-wine";
import { readStyle } from "./style";
import { piecesOf, termNamed, TERMS } from "./terms";

const SEEDED = { seed: 14, numRuns: 300 };
const BLANK = { producer: "", style: "", country: "", region: "", grape: "" };
const described = (name, cells = {}) => describeWine({ ...BLANK, name, ...cells }, 0, 2027);

describe("the table", () => {
  it.each([
    ["Italy", "Italie"],
    ["US", "États-Unis"],
    ["Shiraz", "Syrah"],
    ["ST. EMILION", "Saint-Émilion"],
    ["Gruener Veltliner", "Grüner Veltliner"],
    ["NERO DAVOLA", "Nero d'Avola"],
  ])("takes %s and %s for one thing", (one, other) => {
    expect(termNamed(one)).toBeDefined();
    expect(termNamed(one)).toBe(termNamed(other));
  });

  it("gives each name to its own term", () => {
    const taken = TERMS.flatMap((term) => term.names.filter((name) => termNamed(name) !== term));
    expect(taken).toEqual([]);
  });

  it("knows what a place lies within, and that a place abroad is part of a name", () => {
    const places = (wine) => placesOf(wine).map(({ name }) => name);
    expect(places({ name: "Château Test Pauillac" })).toEqual([
      "Pauillac",
      "Haut-Médoc",
      "Médoc",
      "Bordeaux",
      "France",
    ]);
    expect(places({ name: "Santa Maria Test", country: "Chili" })).toEqual(["Chile"]);
  });

  it("reads any text", () => {
    const isWhole = (text) => piecesOf(text).every(({ stems }) => stems.length > 0);
    fc.assert(fc.property(fc.string({ unit: "grapheme" }), isWhole), SEEDED);
    expect(piecesOf("constructor toString")).toHaveLength(2);
  });
});

describe("styles", () => {
  it("reads a category or a grape", () => {
    const cells = [
      "ROSE",
      "vin-rouge",
      "Portugal White Wine",
      "champagne-rose",
      "Malbec",
      "St. Laurent",
      "Beer",
    ];
    expect(cells.map(readStyle)).toEqual(["rosé", "red", "white", "sparkling", "red", "red", null]);
  });

  it.each([
    ["Pinot Noir", "Test Rosé of Pinot Noir", "rosé"],
    ["Pinot Noir", "Test Brut Rosé", "sparkling"],
    ["Pinot Noir", "Port Test Rose Hill", "red"],
    ["Sparkling Blend", "Test Rosé", "sparkling"],
    ["Palomino", "Test Oloroso", "fortified"],
    ["Cabernet Sauvignon", "Test Cabernet Icewine", "dessert"],
    ["Malvasia", "Test", null],
  ])("styles a %s named %s as %s", (grape, name, style) =>
    expect(described(name, { grape, style: grape }).style).toBe(style),
  );

  it.each([
    ["TEST CREEK - CABERNET ICEWINE", { style: "Canada - Other Red Wine" }],
    ["BARSAC - CHATEAU TEST", { style: "France White Wine" }],
    ["Château Test", { style: "vin-blanc", region: "Sauternes" }],
  ])("files %s as a dessert wine whatever its list's colour", (name, cells) =>
    expect(described(name, cells).style).toBe("dessert"),
  );
});

describe("names", () => {
  it.each([
    ["(REPACK)MERLOT - TEST HILL 2020 1.5L", "Test Hill Merlot", 2020],
    ["TEST HILL 1969", "Test Hill 1969", 0],
    ["COTES DU JURA BLANC - JEAN TEST 1955", "Jean Test Côtes du Jura Blanc", 1955],
    ["BAROLO - TEST HILL 16", "Test Hill Barolo", 2016],
    ["BAROLO - TEST HILL 20", "Test Hill Barolo", 0],
    ["SHIRAZ - TEST BIN 16", "Test Bin 16 Shiraz", 0],
    ["Test Bin 2000", "Test Bin 2000", 0],
    ["Test 2013 Bianco", "Test Bianco", 2013],
    ["Test NV Brut", "Test Brut", -1],
    [`${"A".repeat(56)} 201`, `A${"a".repeat(55)}`, 0],
  ])("takes the year out of %s", (listed, name, vintageKey) =>
    expect(described(listed)).toMatchObject({ name, vintageKey }),
  );

  it.each([
    ["Alder Merlot 37.5 cl", 375, null],
    ["Alder Merlot 1.5L", 1500, null],
    ["Alder Merlot 6 x 750 mL", 750, 6],
    ["Alder Merlot Magnum", 1500, null],
    ["Alder Merlot Magnum 2019", 1500, null],
    ["Alder Merlot 3L Box", 3000, null],
    ["Alder Merlot (1,5 L) 2019", 1500, null],
    ["Alder Merlot, 1,500 ml", 1500, null],
    ["Alder Merlot 4 pack", null, 4],
  ])("takes the size out of %s", (listed, sizeMl, pack) =>
    expect(described(listed)).toMatchObject({ name: "Alder Merlot", sizeMl, pack }),
  );

  it("adds a colour that only the category gives", () => {
    const names = ["Test Brut", "Test Rosé Brut"].map(
      (name) => described(name, { style: "champagne-rose" }).name,
    );
    expect(names).toEqual(["Test Brut Rosé", "Test Rosé Brut"]);
  });

  it("leaves a name that only looks as if it had a size", () => {
    for (const name of ["Magnum Hill Merlot", "Test Bin 7 L'Ermite", "Test 3 Lions"])
      expect(described(name)).toMatchObject({ name, sizeMl: null });
  });

  it("reads back any size and pack", () => {
    const readsBack = (pack, sizeMl) =>
      void expect(readPackaging(`${pack} x ${sizeMl} ml`)).toEqual({ pack, sizeMl });
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 48 }), fc.integer({ min: 50, max: 30_000 }), readsBack),
      SEEDED,
    );
  });

  it("never leaves a name empty", () => {
    const names = fc.array(fc.constantFrom("2020", "NV", "REPACK", "3L", "-", "X"), {
      minLength: 1,
    });
    fc.assert(
      fc.property(names, (words) => described(words.join(" ")).name !== ""),
      SEEDED,
    );
  });

  it("gives back accents and small words, and the appellation as the region", () => {
    expect(described("SAVENNIERES - CLOS DE LA COTE TEST", { country: "FRANCE" })).toMatchObject({
      name: "Clos de la Côte Test Savennières",
      region: "Savennières",
    });
  });

  it("names a producer only where the form tells it", () => {
    expect(
      described("PINOT NOIR - TEST BAY MARLBOROUGH", { country: "New Zealand" }),
    ).toMatchObject({
      name: "Test Bay Pinot Noir, Marlborough",
      producer: "",
    });
    expect(described("TEST CREEK - CUVEE D'ESSAI", { country: "Canada" })).toMatchObject({
      name: "Test Creek Cuvée d'Essai",
      producer: "Test Creek",
    });
  });
});
