import { createHash } from "node:crypto";
import fc from "fast-check";
import { expect, test } from "vitest";
import { readReview } from "./analyse";
import { LOGIC_REVISION, packFindings } from "./stored";

/** What each revision of the logic made of the notes below. Add a line; never change one. */
const DIGESTS = ["22c13563395a", "ceadf81b9696", "0461595520bc"];

const CLAUSES =
  `full-bodied and dry; light and crisp; medium-bodied; not at all sweet; off-dry; a touch of oak;
unoaked; firm tannins; silky tannins; racy acidity; aromas of black cherry and plum; lemon and green apple;
notes of vanilla and cedar; wet stone; a long finish; rather simple; a little hot; it lacks depth;
serve with roast lamb; drink now; best from 2026 to 2035; will age for ten years; great value; honeyed and luscious;
fine bubbles; the nose is closed; but; though the vintage was wet; un vin sec et fruité`.split(
    /;\s/,
  );

test("stored summaries are rebuilt whenever the logic's output changes", () => {
  const note = fc.array(
    fc.tuple(fc.constantFrom(...CLAUSES), fc.constantFrom(", ", ". ", " with ")),
  );
  const notes = fc.sample(note, { seed: 1, numRuns: 500 }).map((parts) => parts.flat().join(""));
  const digest = createHash("sha256")
    .update(notes.map(readReview).map(packFindings).join())
    .digest("hex");
  expect([LOGIC_REVISION, digest.slice(0, 12)], "Raise LOGIC_REVISION, and add its digest").toEqual(
    [DIGESTS.length, DIGESTS.at(-1)],
  );
});
