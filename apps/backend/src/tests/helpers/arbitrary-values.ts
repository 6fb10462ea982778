import fc from "fast-check";

const ODD_TEXT = ["", " ", "a\0b", `'";--%_\\*(`, "🍷", "\ud800", "-1", "1e400", "__proto__"];
const WORDS = ["pinot", "Château d'Été", "V6B 1A1", "2147483648", "A plain red wine. It is dry."];
const DAYS = ["2027-01-06", "2026-01-05", "2028-02-29", "0000-01-01", "9999-12-31"];
const INT32_EDGES = [2 ** 31 - 1, 2 ** 31, -(2 ** 31) - 1];

interface Known {
  /** Values that a field of this name could really have. */
  named: (name: string) => unknown[];
  formats: Record<string, unknown[]>;
}

function oneOf(values: unknown[]) {
  return fc.constantFrom(...values);
}

function weighted(...choices: [number, fc.Arbitrary<unknown>][]) {
  return fc.oneof(...choices.map(([weight, arbitrary]) => ({ weight, arbitrary })));
}

function fitting(schema, type: string, known: Known) {
  const { minimum = -1e15, maximum = 1e15, maxLength = 5000, maxItems = 300, format } = schema;
  const inRange = (value) => value >= minimum && value <= maximum;
  switch (type) {
    case "object":
      return schema.properties
        ? fc.record(
            Object.fromEntries(
              Object.entries(schema.properties).map(([name, field]) => [
                name,
                arbitraryOf(field, known, name),
              ]),
            ),
            { requiredKeys: schema.required ?? [] },
          )
        : fc.dictionary(
            oneOf(["name", ...ODD_TEXT]),
            arbitraryOf(schema.additionalProperties, known),
          );
    case "array": {
      const item = arbitraryOf(schema.items, known);
      const full = item.map((value) => Array(maxItems).fill(value));
      return weighted([4, fc.array(item, { maxLength: 3 })], [1, full]);
    }
    case "string":
      if (format === "date") return oneOf(DAYS);
      if (known.formats[format]) return oneOf(known.formats[format]);
      return weighted([3, oneOf(WORDS)], [1, oneOf([...ODD_TEXT, "x".repeat(maxLength)])]);
    case "boolean":
      return fc.boolean();
    case "null":
      return fc.constant(null);
    default:
      return oneOf([minimum, maximum, ...[0, 1, 90, 2020, ...INT32_EDGES].filter(inRange)]);
  }
}

/** Mostly values that fit a JSON schema, at its bounds or naming real rows, and now and then ones that don't. */
export function arbitraryOf(schema, known: Known, name?: string): fc.Arbitrary<unknown> {
  const options = schema.anyOf ?? schema.oneOf ?? schema.allOf?.slice(0, 1);
  if (options) return fc.oneof(...options.map((option) => arbitraryOf(option, known, name)));
  const shaped = schema.enum
    ? oneOf(schema.enum)
    : fc.oneof(...[schema.type].flat().map((type) => fitting(schema, type, known)));
  if (!name) return shaped;
  const real = known.named(name).filter((value) => schema.enum?.includes(value) ?? true);
  return weighted(
    [real.length > 0 ? 400 : 0, oneOf(real.length > 0 ? real : [null])],
    [60, shaped],
    [1, oneOf([null, [], {}, -1, 0.5, 1e308, "x".repeat(5000), ...ODD_TEXT])],
  );
}
