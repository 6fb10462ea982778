import { expect, it } from "vitest";
import { describeTiming, shareMessage } from "./shown";

it.each([
  [2030, 2040, "Best kept until 2030"],
  [2020, 2030, "Ready now"],
  [null, 2027, "Drink it this year"],
  [null, 2019, "May be past its best"],
  [2020, null, "No need to wait"],
])("advises on a window of %s to %s in 2027", (from, until, advice) => {
  expect(
    describeTiming({ keep: true, drinkWindow: { from, until } }, 2027, "The critic").advice,
  ).toBe(advice);
});

it("shares another year's score under its own year", () => {
  const otherVintageReview = { score: 93, vintage: 2019, plain: { summary: "Think plum." } };
  const wine = {
    name: "Red",
    producer: "Sample Hill",
    vintage: 2022,
    review: null,
    otherVintageReview,
  };
  expect(shareMessage(wine)).toBe(
    "Sample Hill Red 2022\nThe 2019 scored 93 out of 100: excellent.\nThink plum.",
  );
});
