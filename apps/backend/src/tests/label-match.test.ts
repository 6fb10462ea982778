import { labelMatchEndpoint } from "@wrs/schemas/vision";
import sharp from "sharp";
import { afterAll, beforeAll, expect, test } from "vitest";
import { ensureWine } from "@/catalogue/add-wines";
import { addLabel, removeLabel, sweepLabelPictures } from "@/catalogue/labels";
import { matchLabel } from "@/controllers/labels/label-match.controller";
import { drawSampleLabel } from "@/samples/label-art";
import { openServices } from "@/services";
import { startBackend, type Backend } from "./helpers/backend";

let backend: Backend;
beforeAll(async () => void (backend = await startBackend()));
afterAll(() => backend.stop());

function labelOf(producer: string, name: string, year = "2021") {
  return drawSampleLabel({ producer, name, year, region: `${producer} Valley` });
}

function wineOf(producer: string, name: string, vintage = 2021) {
  const facts = { producer, name, vintage, nonVintage: false, style: "red" } as const;
  return ensureWine(backend.db, facts, backend.services.now());
}

async function labelledWine(producer: string, name: string) {
  const [wine, label] = [await wineOf(producer, name), await labelOf(producer, name)];
  return { ...wine, label, ...(await addLabel(backend.services, wine.id, label)) };
}

/** Matches a tilted, dim photo of a label. */
async function match(label: Buffer) {
  const photo = await sharp(label)
    .rotate(12, { background: "#444" })
    .linear(0.6, 0)
    .jpeg()
    .toBuffer();
  const body = new FormData();
  body.set("photo", new File([new Uint8Array(photo)], "label.jpg"));
  const response = await backend.app.request("/api/v1/labels/match", { method: "POST", body });
  return labelMatchEndpoint.response.parse(await response.json()).candidates;
}

test("a label opens its wine, another year of it asks, and a stranger finds nothing", async () => {
  const wine = await labelledWine("Quiet Otter", "Millrace Merlot");
  const [same] = await match(wine.label);
  expect(same.wineId).toBe(wine.uuid);
  expect(same.confidence).toBeGreaterThanOrEqual(0.85);

  const [otherYear] = await match(await labelOf("Quiet Otter", "Millrace Merlot", "2024"));
  expect(otherYear.wineId).toBe(wine.uuid);
  expect(otherYear.confidence).toBeLessThan(0.85);

  const stranger = sharp(await labelOf("Bodega Lejana", "Cuesta Garnacha"));
  // Drawn labels share their frame and their foot.
  stranger.extract({ left: 30, top: 30, width: 420, height: 400 });
  expect(await match(await stranger.toBuffer())).toEqual([]);
});

test("the shopper picks between wines with one label, and years with no picture", async () => {
  const wine = await labelledWine("Twin Pines", "Hilltop Red");
  const twin = await wineOf("Twin Pines", "Hilltop Reserve");
  const { labelId } = await addLabel(backend.services, twin.id, wine.label);
  const offered = async () =>
    (await match(wine.label))
      .filter(({ wine }) => wine.producer === "Twin Pines")
      .map(({ wineId, confidence }) => [wineId, confidence < 0.85]);
  expect(await offered()).toEqual([
    [wine.uuid, true],
    [twin.uuid, true],
  ]);

  await removeLabel(backend.services, labelId);
  const older = await wineOf("Twin Pines", "Hilltop Red", 2019);
  expect(await offered()).toEqual([
    [wine.uuid, true],
    [older.uuid, true],
  ]);
});

test("a second process sees added labels, and a deleted wine takes its label and picture away", async () => {
  const other = await openServices(backend.services.settings);
  const label = await labelOf("Late Lantern", "Zweigelt");
  const offered = async () => (await matchLabel(other, label)).map(({ wineId }) => wineId);
  await offered();
  const wine = await labelledWine("Late Lantern", "Zweigelt");
  expect((await offered())[0]).toBe(wine.uuid);

  const { labelImageKey, labelEmbeddingId } = await backend.db
    .deleteFrom("wines")
    .where("id", "=", wine.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  expect(labelEmbeddingId).toBe(wine.labelId);
  expect(await offered()).not.toContain(wine.uuid);
  await other.close();

  backend.setTime("2099-01-01T00:00:00Z");
  await sweepLabelPictures(backend.services);
  expect(await backend.services.photos.get(labelImageKey!)).toBeNull();
});

test("the same file is added once, and a blank one is refused", async () => {
  const wine = await labelledWine("Second Helping", "Gamay");
  expect(await addLabel(backend.services, wine.id, wine.label)).toEqual({
    labelId: wine.labelId,
    added: false,
  });
  const blank = await sharp({ create: { width: 300, height: 1, channels: 3, background: "white" } })
    .png()
    .toBuffer();
  await expect(addLabel(backend.services, wine.id, blank)).rejects.toThrow("too little of a label");
  expect(await matchLabel(backend.services, blank)).toEqual([]);
});
