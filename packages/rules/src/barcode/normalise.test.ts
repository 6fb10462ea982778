import fc from "fast-check";
import { expect, test } from "vitest";
import { completeGtin, printedDigits } from "./gtin";
import { bottleOfCase, normaliseCode } from "./normalise";

const SEEDED = { seed: 952, numRuns: 300 };
const gtins = fc.stringMatching(/^[1-9]\d{7,12}$/).map(completeGtin);

test.each([
  ["050000463916", undefined, "00050000463916"],
  ["0050000463916", "ean-13", "00050000463916"],
  ["50000463916", undefined, "00050000463916"],
  [" 0 50000-46391 6 ", undefined, "00050000463916"],
  ['="050000463916"', undefined, "00050000463916"],
  ["50000463916.0", undefined, "00050000463916"],
  ["04252614", undefined, "00042100005264"],
  ["04252614", "upc_e", "00042100005264"],
  ["96385074", "EAN8", "00000096385074"],
  ["https://example.com/01/03274080005003/10/L1", "qr-code", "03274080005003"],
  ["https://example.com/wine/01/3274080005003?17=270101", undefined, "03274080005003"],
  ["(01)03274080005003(10)L1", undefined, "03274080005003"],
])("%s as %s is %s", (code, format, gtin) => {
  expect(normaliseCode(code, format)).toMatchObject({ ok: true, gtin });
});

test.each([
  ["2123714", "upc-e", "wrong_length"],
  ["96385074", "itf", "wrong_length"],
  ["00000000", undefined, "wrong_length"],
  ["050000463917", undefined, "check_digit"],
  ["6.2699E+11", undefined, "rounded"],
  ["https://example.com/e-label/42", undefined, "unrelated_qr"],
  ["pinot", undefined, "not_digits"],
])("%s as %s is refused: %s", (code, format, problem) => {
  expect(normaliseCode(code, format)).toMatchObject({ ok: false, problem });
});

test("eight digits that are valid both ways keep both readings, unless the symbol is known", () => {
  expect(normaliseCode("01234565")).toMatchObject({
    gtin: "00012345000065",
    alternative: "00000001234565",
  });
  expect(normaliseCode("01234565", "ean_8")).toEqual({
    ok: true,
    gtin: "00000001234565",
    kind: "in_store",
  });
});

test.each([
  ["978030640615", "book"],
  ["991234567890", "coupon"],
  ["041234567890", "in_store"],
  ["291234567890", "in_store"],
  ["1952100000100", "case"],
  ["952100000100", "product"],
])("%s is a %s code", (digits, kind) => {
  expect(normaliseCode(completeGtin(digits))).toMatchObject({ kind });
});

test("a case suggests its bottle", () => {
  expect(bottleOfCase(completeGtin("1952100000100"))).toBe(completeGtin("952100000100"));
});

test("every spelling of a code is one number", () => {
  fc.assert(
    fc.property(gtins, (gtin) => {
      const spellings = [
        gtin,
        printedDigits(gtin),
        gtin.replace(/^0+/, ""),
        [...gtin].join(" "),
        `https://example.com/01/${gtin}`,
      ];
      for (const spelling of spellings) expect(normaliseCode(spelling)).toMatchObject({ gtin });
    }),
    SEEDED,
  );
});

test("one wrong digit is always caught", () => {
  fc.assert(
    fc.property(gtins, fc.nat(13), fc.integer({ min: 1, max: 9 }), (gtin, place, slip) => {
      const typed = [...gtin].map((digit, at) => (at === place ? (+digit + slip) % 10 : digit));
      expect(normaliseCode(typed.join("")).ok).toBe(false);
    }),
    SEEDED,
  );
});

test("a GS1 element string gives its GTIN, whatever comes around it", () => {
  const marks = fc.constantFrom("", "\x1d", "]d2", "]C1", "]d2\x1d");
  const fields = fc.constantFrom("", "15230807", "10AB1", "1523080710AB1\x1d21X");
  fc.assert(
    fc.property(gtins, marks, fields, (gtin, mark, rest) => {
      for (const format of [undefined, "data-matrix"])
        expect(normaliseCode(`${mark}01${gtin}${rest}`, format)).toMatchObject({ gtin });
    }),
    SEEDED,
  );
  const gtin = "03274080005003";
  for (const text of ["]E03274080005003", `(10)AB1(01)${gtin}`, `10AB1\x1d01${gtin}`])
    expect(normaliseCode(text)).toMatchObject({ gtin });
  expect(normaliseCode(gtin, "data_matrix")).toMatchObject({ problem: "unrelated_qr" });
  expect(normaliseCode("010327408000500415230807")).toMatchObject({ problem: "check_digit" });
});
