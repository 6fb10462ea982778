import { expect, it } from "vitest";
import { namesAnotherVintage, vintageOfNote } from "./other-vintage";

it.each([
  "The 2016 Sample Barolo is firm and deep.",
  "The Sample Estate 2016 Barolo opens slowly. (May 2019)",
  "Deep in colour, the 2016 offers plum. Drink 2019-2030.",
  "Sample's 2016 shows plum.",
  "I like the freshness of this 2016.",
  "The 2016 was aged in old barrels.",
  "2016 Sample Red has plum.",
])("holds a note on the 2016 from a 2019 row: %s", (text) =>
  expect(namesAnotherVintage(text, 2019)).toBe(2016),
);

it.each([
  "Drink 2022 through 2030.",
  "Plum and spice. Tasted in March 2021. (April 2021)",
  "Much better than the 2016.",
  "Like the 2016 Reserve, it has plum.",
  "The 2016 was lean, but this is rich.",
  "The 2016 is lean, but this is rich.",
  "The 2016 is lean. The 2019 is rich.",
  "Vines planted in 1998 give depth. The 2021 Sample Awards gave it gold.",
  "The 2018 harvest is what fills the barrels now.",
])("lets through: %s", (text) => expect(namesAnotherVintage(text, 2019)).toBeNull());

it.each([
  ["The 2016 is firm. Drink 2020-2030. (May 2019)", 2016],
  ["The 2016 is lean. The 2019 is rich.", null],
  ["Better than the 2016. Drink from 2022.", null],
  ["The 2031 Reserve is firm.", null],
])("finds the year of a row that gives none: %s", (text, year) =>
  expect(vintageOfNote(text, 2027)).toBe(year),
);
