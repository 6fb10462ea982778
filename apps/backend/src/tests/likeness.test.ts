import { unwrap } from "@wrs/api-client/outcome";
import { attentionEndpoint } from "@wrs/schemas/admin/attention";
import {
  decideDuplicatesEndpoint,
  dismissReportsEndpoint,
  duplicatesEndpoint,
  reportedJoinsEndpoint,
  splitFamilyEndpoint,
} from "@wrs/schemas/admin/duplicates";
import { reportMismatchEndpoint } from "@wrs/schemas/likeness";
import { wineEndpoint } from "@wrs/schemas/wine";
import { expect, test } from "vitest";
import type { EnsuredWine } from "@/catalogue/add-wines";
import { startBackend } from "./helpers/backend";
import { refusalOf, startEditing } from "./helpers/editing";
import { joinsOf } from "./helpers/joins";
import { shelvesOf } from "./helpers/shelves";

const { backend, shelves, must } = await startEditing();
const joins = joinsOf(backend);

const wine = (name: string, facts = {}, ...gtins: string[]) =>
  shelves.wine(name, { producer: "", ...facts }, ...gtins);
const seenIn = (province, { uuid }: EnsuredWine, gtin?: string) =>
  backend.call(wineEndpoint, { params: { id: uuid }, query: { province, gtin } }).then(unwrap);
const report = ({ uuid }: EnsuredWine, body, guest = backend) =>
  refusalOf(guest.call(reportMismatchEndpoint, { params: { id: uuid }, body }));

test("likely matches are offered only in place of a price or a review, and never as one", async () => {
  const held = await wine("Moor Syrah", { vintage: 2021 });
  await shelves.listing(await wine("Moor Syrah", { vintage: 2019 }), "bcliquor");
  const likes = [];
  for (const confidence of [50, 80, 60, 70]) {
    const like = await wine(`Moor Syrah No ${confidence}`, { vintage: 2020 });
    for (const retailer of ["lcbo", "bcliquor"])
      await shelves.listing(like, retailer, { priceCents: confidence * 100 });
    await shelves.review(like, 80 + confidence / 10, {
      state: confidence === 80 ? "draft" : "published",
    });
    await joins.pair(held, like, confidence);
    likes.push(like);
  }

  expect(await seenIn("ON", held)).toMatchObject({
    price: null,
    otherVintagePrice: null,
    review: null,
    otherVintageReview: null,
    similarListings: [
      {
        wineId: likes[1].uuid,
        name: "Moor Syrah No 80",
        price: { retailer: "LCBO", shownCents: 8000 },
      },
      { name: "Moor Syrah No 70" },
      { name: "Moor Syrah No 60" },
    ],
    similarReview: { wineId: likes[3].uuid, score: 87, vintage: 2020 },
  });
  expect((await seenIn("BC", held)).similarListings).toEqual([]);
  expect((await seenIn("QC", held)).similarListings).toEqual([]);
  expect((await seenIn("ON", likes[0])).similarReview).toBeNull();

  for (let sent = 0; sent < 2; sent++)
    expect(await report(held, { about: "similar", wineId: likes[3].uuid })).toBe("accepted");
  const { items } = await must(duplicatesEndpoint, { query: { rank: "reports" } });
  expect(items).toMatchObject([{ reports: 1, other: { id: likes[3].uuid } }]);
  const pairs = [{ oneId: held.uuid, otherId: likes[3].uuid }];
  await must(decideDuplicatesEndpoint, { body: { decision: "apart", pairs } });
  const after = await seenIn("ON", held);
  expect(after.similarListings.map(({ price }) => price.shownCents)).toEqual([8000, 6000, 5000]);
  expect(after.similarReview.score).toBe(86);
});

test("a guest doubts a joined price and review, and an editor splits one and dismisses the other", async () => {
  const gtin = "09520000000158";
  const held = await wine("Fen Gamay", { vintage: 2022 }, gtin);
  await shelves.listing(held, "bcliquor", {
    gtin,
    listedAs: "FEN GAMAY",
    namingId: await joins.naming(held, "bcliquor", "Fen Gamay"),
  });
  const [listed, reviewed] = [
    await joins.naming(held, "lcbo", "Fenn Gamay"),
    await joins.naming(held, null, "Fen Gamay Noir"),
  ];
  await shelves.listing(held, "lcbo", { sku: "41", listedAs: "Fenn Gamay VQA", namingId: listed });
  await shelves.review(held, 89, { listedAs: "Fen 2022 Gamay Noir", namingId: reviewed });

  expect((await seenIn("BC", held, gtin)).priceJoined).toBe(false);
  const seen = await seenIn("ON", held, gtin);
  expect(seen).toMatchObject({
    priceJoined: true,
    reviewedAs: "Fen 2022 Gamay Noir",
    price: { sku: "41", listedAs: "Fenn Gamay VQA" },
  });

  await report(held, { about: "price", retailer: "LCBO", sku: "41" });
  await report(held, { about: "price", retailer: "LCBO", sku: "never listed" });
  await report(held, { about: "review", reviewId: seen.review.id });
  expect((await must(attentionEndpoint, {})).waiting.reportedJoins).toBe(2);
  const reported = async () => (await must(reportedJoinsEndpoint, { query: {} })).items;
  expect(await reported()).toMatchObject([
    {
      id: listed,
      source: "LCBO",
      reports: 1,
      wine: { sightings: [{ name: "FEN GAMAY" }, { score: 89 }] },
    },
    { id: reviewed, source: "Reviews" },
  ]);

  await must(splitFamilyEndpoint, { params: { id: held.uuid }, body: { namingIds: [listed] } });
  await must(dismissReportsEndpoint, { params: { id: reviewed } });
  expect(await reported()).toEqual([]);
  expect(await seenIn("ON", held, gtin)).toMatchObject({
    price: null,
    similarListings: [],
    review: { score: 89 },
  });
});

test("a flood of reports is refused", async () => {
  const limited = await startBackend({ env: { RATE_LIMIT: "on" } });
  const held = await shelvesOf(limited).wine("Any");
  const answers = [];
  for (let sent = 0; sent < 51; sent++)
    answers.push(await report(held, { about: "similar", wineId: held.uuid }, limited));
  await limited.stop();
  expect(answers.slice(-2)).toEqual(["accepted", "rate_limited"]);
});
