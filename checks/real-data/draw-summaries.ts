// Prints reviews drawn at random beside what the rules make of them, to be judged by reading.
import { analyseReview } from "@wrs/rules/plain-words/analyse";
import { seededRandom } from "../support/random";
import { realReviewTexts } from "../support/real-reviews";

const [seed = Date.now() % 1_000_000, count = 200] = process.argv.slice(2).map(Number);
const random = seededRandom(seed);
const pool = [...new Set(realReviewTexts())];

console.log(`Seed ${seed}`);
for (let drawn = 1; drawn <= count && pool.length > 0; drawn++) {
  const text = pool.splice(random.int(0, pool.length - 1), 1)[0]!;
  const { summary, sweetness, body } = analyseReview(text);
  console.log(`${drawn}. ${text.replace(/\s+/g, " ")}`);
  console.log(`   => ${summary ?? "(no summary)"} [${sweetness ?? "-"}, ${body ?? "-"}]`);
}
