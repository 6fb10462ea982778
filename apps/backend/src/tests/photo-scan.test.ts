import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { completeGtin } from "@wrs/rules/barcode/gtin";
import fc from "fast-check";
import sharp from "sharp";
import { afterAll, beforeAll, expect, test } from "vitest";
import { prepareZXingModule, writeBarcode } from "zxing-wasm/writer";
import { SAMPLE_BOTTLES } from "@/samples/sample-bottles";
import { readBlurred } from "@/vision/barcodes/blurred/read-blurred";
import { believedCode } from "@/vision/barcodes/evidence";
import { profilesOf } from "@/vision/barcodes/profiles";
import { greyOf } from "@/vision/open-photo";
import { startBackend, type Backend } from "./helpers/backend";

const { onSale, unknown } = SAMPLE_BOTTLES;
const wasm = createRequire(import.meta.url).resolve("zxing-wasm/writer/zxing_writer.wasm");
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(readFileSync(wasm)).buffer } });

let backend: Backend;
beforeAll(async () => void (backend = await startBackend({ samples: true })));
afterAll(() => backend.stop());

async function barcodeOf(gtin: string) {
  const { svg } = await writeBarcode(gtin.slice(1), { format: "EAN13", scale: 4 });
  const padded = sharp(Buffer.from(svg)).extend({
    top: 60,
    bottom: 60,
    left: 60,
    right: 60,
    background: "white",
  });
  return sharp(await padded.removeAlpha().png().toBuffer());
}

function blank(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: "white" } })
    .jpeg()
    .toBuffer();
}

async function send(photo: Uint8Array, path = "/scan/photo") {
  const body = new FormData();
  body.set("photo", new File([new Uint8Array(photo)], "photo.jpg"));
  const response = await backend.app.request(`/api/v1${path}?province=BC`, {
    method: "POST",
    body,
  });
  return { status: response.status, ...((await response.json()) as object) };
}

test("a slanted, blurred, dim, light-on-dark code opens its wine", async () => {
  const hard = (await barcodeOf(onSale.gtin))
    .rotate(40, { background: "white" })
    .blur(2.5)
    .linear(-0.3, 90);
  expect(await send(await hard.jpeg().toBuffer())).toMatchObject({
    result: "found",
    gtin: onSale.gtin,
  });
});

test.each([10, 190])(
  "a code whose thin bars have run together opens, turned by %i°",
  async (turn) => {
    const blurred = (await barcodeOf(onSale.gtin)).rotate(turn, { background: "white" }).blur(4.5);
    expect(await send(await blurred.jpeg().toBuffer())).toMatchObject({
      result: "found",
      gtin: onSale.gtin,
    });
  },
);

test("most codes blurred by a bar's width are read, and no blur gives another code", async () => {
  const gtins = fc.sample(fc.stringMatching(/^\d{12}$/).map(completeGtin), {
    seed: 18,
    numRuns: 12,
  });
  let read = 0;
  for (const gtin of gtins) {
    for (const blur of [4, 7]) {
      const photo = await greyOf((await barcodeOf(gtin)).blur(blur));
      const bars = { x: photo.width / 2, y: photo.height / 2, angle: 0, across: 250, along: 30 };
      const codes = [...new Set(readBlurred(profilesOf(photo, bars)))];
      expect([[], [gtin]]).toContainEqual(codes);
      if (blur === 4) read += codes.length;
    }
  }
  expect(read).toBeGreaterThanOrEqual(9);
});

test("a code outside the catalogue is to be confirmed", async () => {
  expect(await send(await (await barcodeOf(unknown.gtin)).toBuffer())).toMatchObject({
    result: "unknown",
    gtin: unknown.gtin,
    confirmDigits: true,
  });
});

test.each([
  [1, 1],
  [9, 4000],
  [200, 200],
])("a blank picture of %i by %i is unreadable", async (width, height) => {
  expect(await send(await blank(width, height))).toEqual({ status: 200, result: "unreadable" });
});

test.each(["/scan/photo", "/labels/match"])("%s refuses bad files", async (path) => {
  const whole = await (await barcodeOf(onSale.gtin)).jpeg().toBuffer();
  expect(await send(whole.subarray(0, whole.length / 2), path)).toMatchObject({ status: 422 });
  expect(await send(Buffer.from("not a photo"), path)).toMatchObject({ status: 422 });
  expect(await send(Buffer.alloc(13 * 2 ** 20), path)).toMatchObject({ status: 413 });
  expect(await send(await blank(8000, 6300), path)).toMatchObject({ status: 413 });
});

test("a flood gets 429s, and the next photo is read", async () => {
  const photo = await (await barcodeOf(onSale.gtin)).toBuffer();
  const answers = await Promise.all(Array.from({ length: 60 }, () => send(photo)));
  expect(new Set(answers.map(({ status }) => status))).toEqual(new Set([200, 429]));
  expect(await send(photo)).toMatchObject({ result: "found" });
});

test("a known code never beats a similar one that was read as often", () => {
  const [listed, similar] = ["09521234567899", "09521234567912"];
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 20 }), fc.nat(20), (reads, more) => {
      const tally = new Map([
        [listed, reads],
        [similar, reads + more],
      ]);
      expect(believedCode(tally, new Set([listed]))).not.toBe(listed);
    }),
    { seed: 3 },
  );
});
