import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { readFileDate } from "./dates";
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

it("reads counts and sizes", () => {
  expect(["1,200", "1 200", "1200.0"].map(readCount)).toEqual([1200, 1200, 1200]);
  expect(["750", "0.75", "0,750", "75 cl", "1,5 L", "1,500"].map(readSizeMl)).toEqual([
    750, 750, 750, 750, 1500, 1500,
  ]);
});
