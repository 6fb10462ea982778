import { attentionEndpoint } from "@wrs/schemas/admin/attention";
import { reviewCollection as reviews } from "@wrs/schemas/admin/reviews";
import { expect, test } from "vitest";
import { refusalOf, seen, startEditing } from "./helpers/editing";

const { backend, shelves, call, must, shopperSees } = await startEditing();

const PLAIN = "It tastes of cherry and plum. It is smooth and easy to like.";
const JARGON = "Taut and tannic, with real terroir.";

async function newReview(name: string) {
  const { uuid: wineId } = await shelves.wine(name, { vintage: 2021 });
  const body = { wineId, score: 90, reviewer: "Test Reviewer", state: "published" } as const;
  const stored = async () => (await must(reviews.list, { query: { wineId } })).items[0];
  return { wineId, body: { ...body, text: PLAIN }, stored };
}

test("only editors reach the routes", async () => {
  const shopper = await backend.signUp();
  expect(await refusalOf(backend.call(reviews.list, { query: {} }))).toBe("unauthenticated");
  expect(await refusalOf(shopper.call(reviews.list, { query: {} }))).toBe("forbidden");
});

test("jargon or a long sentence stops publication until a reason is given", async () => {
  const { wineId, body, stored } = await newReview("Checked");
  const add = (more: object) => refusalOf(call(reviews.add, { body: { ...body, ...more } }));
  expect(await add({ text: JARGON })).toBe("invalid: text");
  expect(await add({ text: `It is ${"very ".repeat(25)}good.` })).toBe("invalid: text");
  expect(await add({ editorSummary: JARGON, overrideReason: " " })).toBe("invalid: editorSummary");
  expect((await shopperSees(wineId)).review).toBeNull();

  expect(await add({ text: JARGON, overrideReason: "A guest's own voice" })).toBe("accepted");
  expect(await stored()).toMatchObject({ overrideReason: "A guest's own voice" });
  expect((await shopperSees(wineId)).review).toMatchObject({ publishedAt: "2027-01-06" });
});

test("a draft may hold jargon, stays unseen, and is checked when published", async () => {
  const { wineId, body, stored } = await newReview("Drafted");
  await must(reviews.add, { body: { ...body, text: JARGON, state: "draft" } });
  expect((await shopperSees(wineId)).review).toBeNull();
  expect((await must(reviews.list, { query: { state: "draft" } })).items).toHaveLength(1);
  expect((await must(attentionEndpoint, {})).waiting.drafts).toBe(1);

  const draft = seen(await stored());
  const unchanged = call(reviews.save, { ...draft, body: { ...body, text: JARGON } });
  expect(await refusalOf(unchanged)).toBe("invalid: text");
  await must(reviews.save, { ...draft, body });
  expect((await shopperSees(wineId)).review?.plain.flavours).toContain("cherry");
});

test("a critic's words are neither checked nor changed, and can get a summary", async () => {
  const { wineId, body, stored } = await newReview("Imported");
  await shelves.review(await shelves.wine("Imported", { vintage: 2021 }), 91, { text: JARGON });
  const imported = seen(await stored());
  expect(await refusalOf(call(reviews.save, { ...imported, body }))).toBe("invalid: text");
  await must(reviews.save, { ...imported, body: { ...body, text: JARGON, editorSummary: PLAIN } });
  expect((await shopperSees(wineId)).review).toMatchObject({
    text: JARGON,
    publishedAt: null,
    plain: { summary: PLAIN, automatic: false },
  });
});

test("of two editors who save at once, one is refused", async () => {
  const { body, stored } = await newReview("Contested");
  await must(reviews.add, { body });
  const opened = seen(await stored());
  const results = await Promise.all(
    [81, 82].map((score) => refusalOf(call(reviews.save, { ...opened, body: { ...body, score } }))),
  );
  expect(results.toSorted()).toEqual(["accepted", "conflict"]);
  expect((await stored()).score).toBe(81 + results.indexOf("accepted"));
  expect(await refusalOf(call(reviews.remove, opened))).toBe("conflict");
  await must(reviews.remove, seen(await stored()));
  expect(await refusalOf(call(reviews.save, { ...opened, body }))).toBe("not_found");
});

test("the front page names what is scanned most and is unknown or has no review", async () => {
  const [unknown, bare, otherYear] = ["09520000000011", "09520000000028", "09520000000035"];
  await shelves.wine("Bare", { vintage: 2020 }, bare);
  const newest = await shelves.wine("Bare", { vintage: 2022 }, bare);
  await shelves.wine("Covered", { vintage: 2022 }, otherYear);
  await shelves.review(await shelves.wine("Covered", { vintage: 2017 }), 93);
  const counts = [unknown, bare, otherYear].map((gtin) => ({ gtin, scans: 4, lastScannedAt: "" }));
  await backend.db.insertInto("scanCounts").values(counts).execute();
  expect(await must(attentionEndpoint, {})).toMatchObject({
    unknownCodes: [{ id: unknown, scans: 4 }],
    unreviewed: [{ id: newest.uuid, scans: 4 }],
  });
});
