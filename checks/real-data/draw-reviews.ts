// Prints reviews drawn at random, without what the rules make of them, to be labelled in review-labels.csv.
import { seededRandom } from "../support/random";
import { realReviews } from "../support/real-reviews";

const [seed = Date.now() % 1_000_000, count = 200] = process.argv.slice(2).map(Number);
const random = seededRandom(seed);
const pool = [...new Map(realReviews().map((review) => [review.text, review])).values()];

console.log(`Seed ${seed}`);
for (let drawn = 0; drawn < count && pool.length > 0; drawn++) {
  const { file, row, text } = pool.splice(random.int(0, pool.length - 1), 1)[0]!;
  console.log(`${file},${row} ${text.replace(/\s+/g, " ")}`);
}
