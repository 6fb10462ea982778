import fc from "fast-check";
import { expect, test } from "vitest";
import { fingerprintOf } from "./fingerprint";

const of = (name: string, producer = "") => fingerprintOf({ name, producer, style: "white" });

test.each([
  ["Heron's Gate Estate Winery Pinot Griggio", "PINOT GRIGIO - HERON GATE VQA"],
  ["Château de l'Exemple", "L'Exemple"],
])("%s looks like %s", (one, other) => expect(of(one)).toBe(of(other)));

test.each([
  ["Testhof Auslese", "Testhof Spätlese"],
  ["Heron Gate Chardonnay", "Heron Gate Estate Chardonnay"],
  ["Heron Gate Bin 22", "Heron Gate Bin 2"],
])("%s is not %s", (one, other) => expect(of(one)).not.toBe(of(other)));

test("word order and the place of the producer don't matter, but the style does", () => {
  const words = fc.array(fc.stringMatching(/^[a-zé]{1,8}$/), { minLength: 2, maxLength: 6 });
  fc.assert(
    fc.property(words, ([producer, ...rest]) => {
      const name = [...rest, producer].reverse().join(" ");
      expect(of(rest.join(" "), producer)).toBe(of(name));
      expect(fingerprintOf({ name, producer, style: "red" })).not.toBe(of(name, producer));
    }),
    { seed: 8 },
  );
});
