import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { readFileDate } from "./dates";
import { splitListedName } from "./listed-name";
import { readableName } from "./readable-name";
import { readStyle, refineStyle } from "./style";
import { readCount, readSizeMl } from "./values";

const SEEDED = { seed: 5, numRuns: 300 };

describe("dates", () => {
  it.each([
    "2027/1/31",
    "20270131",
    "31/01/2027",
    "1/31/27",
    "31-Jan-27",
    "Sunday, January 31st, 2027",
    "31 janv. 2027",
    "46418",
    "2027-01-31 0:00",
  ])("reads %s", (text) => expect(readFileDate(text)).toMatchObject({ day: "2027-01-31" }));

  it("keeps an evening on its own day, and refuses what is unclear or impossible", () => {
    expect(readFileDate("2027-01-06T21:00:00-0500")).toEqual({
      day: "2027-01-06",
      time: "21:00:00",
      offset: "-05:00",
    });
    expect(readFileDate("03/04/2027")).toBe("ambiguous");
    expect(readFileDate("27-01-31")).toBe("ambiguous");
    expect(readFileDate("2027-02-30")).toBeNull();
  });

  it("reads any day in either order once told which", () => {
    const days = fc.date({
      min: new Date("1970-01-01"),
      max: new Date("2100-01-01"),
      noInvalidDate: true,
    });
    fc.assert(
      fc.property(days, (date) => {
        const day = date.toISOString().slice(0, 10);
        const [y, m, d] = day.split("-");
        expect([
          readFileDate(`${d}.${m}.${y}`, "dmy"),
          readFileDate(`${m}/${d}/${y}`, "mdy"),
        ]).toMatchObject([{ day }, { day }]);
      }),
      SEEDED,
    );
  });
});

it("reads counts, sizes and styles", () => {
  expect(["1,200", "1 200", "1200.0"].map(readCount)).toEqual([1200, 1200, 1200]);
  expect(["750", "0.75", "0,750", "75 cl", "1,5 L", "1,500"].map(readSizeMl)).toEqual([
    750, 750, 750, 750, 1500, 1500,
  ]);
  expect(
    ["ROSE", "vin-rouge", "Portugal White Wine", "champagne-rose", "Malbec", "Beer"].map(readStyle),
  ).toEqual(["rosé", "red", "white", "sparkling", "red", null]);
});

it.each([
  ["Pinot Noir", "Test Rosé of Pinot Noir", "rosé"],
  ["Pinot Noir", "Test Brut Rosé", "sparkling"],
  ["Pinot Noir", "Port Test Rose Hill", "red"],
  ["Sparkling Blend", "Test Rosé", "sparkling"],
  ["Palomino", "Test Oloroso", "fortified"],
  ["St. Laurent", "Test", "red"],
  ["Malvasia", "Test", null],
])("styles a %s named %s as %s", (grape, name, style) =>
  expect(refineStyle(readStyle(grape), name)).toBe(style),
);

describe("names", () => {
  const context = { vintageKey: 0, style: null, thisYear: 2027 };

  it.each([
    ["(REPACK)MERLOT - TEST HILL 2020 1.5L", "MERLOT - TEST HILL", 2020],
    ["TEST HILL 1969", "TEST HILL 1969", 0],
    ["Test Bin 2000", "Test Bin 2000", 0],
    ["Test 2013 Bianco", "Test Bianco", 2013],
    ["Test NV Brut", "Test Brut", -1],
    [`${"A".repeat(56)} 201`, "A".repeat(56), 0],
  ])("splits %s", (listed, name, vintageKey) =>
    expect(splitListedName(listed, context)).toEqual({ name, vintageKey }),
  );

  it("never leaves a name empty", () => {
    const names = fc.array(fc.constantFrom("2020", "NV", "REPACK", "3L", "-", "X"), {
      minLength: 1,
    });
    fc.assert(
      fc.property(names, (words) => splitListedName(words.join(" "), context).name !== ""),
      SEEDED,
    );
  });

  it("gives back accents and small words, and a village's region", () => {
    expect(readableName("SAVENNIERES - CLOS DE LA COTE TEST", "France", "white")).toMatchObject({
      name: "Clos de la Côte Test Savennières",
      region: "Loire",
    });
  });

  it("names a producer only where the form tells it", () => {
    expect(readableName("PINOT NOIR - TEST BAY MARLBOROUGH", "New Zealand", "red")).toMatchObject({
      name: "Test Bay Pinot Noir, Marlborough",
      producer: "",
    });
    expect(readableName("TEST CREEK - CUVEE D'ESSAI", "Canada", "red")).toMatchObject({
      name: "Test Creek Cuvée d'Essai",
      producer: "Test Creek",
    });
  });
});
