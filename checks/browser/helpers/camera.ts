import { mkdtempSync, readFileSync, renameSync, rmSync, writeFileSync } from "node:fs";
import { createRequire } from "node:module";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { Page } from "@playwright/test";
import sharp from "sharp";
import { prepareZXingModule, writeBarcode } from "zxing-wasm/writer";
import { chromiumOptions } from "../../support/chromium";
import { test as base } from "./fixtures";

const WIDTH = 720;
const HEIGHT = 960;

const wasm = createRequire(import.meta.url).resolve("zxing-wasm/writer/zxing_writer.wasm");
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(readFileSync(wasm)).buffer } });

/** A camera's view of a link as a QR code, or of digits as an EAN-13. */
export async function barcodePicture(code: string, { turn = 0, inverted = false } = {}) {
  const { svg, error } = /^\d+$/.test(code)
    ? await writeBarcode(code.padStart(14, "0").slice(1), { format: "EAN13", scale: 4 })
    : await writeBarcode(code, { format: "QRCode", scale: 8 });
  if (error) throw new Error(error);
  const input = await sharp(Buffer.from(svg))
    .rotate(turn)
    .negate(inverted && { alpha: false })
    .png()
    .toBuffer();
  const background = inverted ? "#161d29" : "#e9e2d6";
  return sharp({ create: { width: WIDTH, height: HEIGHT, channels: 3, background } })
    .composite([{ input }])
    .png()
    .toBuffer();
}

async function videoOf(picture: Buffer) {
  const rgb = await sharp(picture)
    .resize(WIDTH, HEIGHT, { fit: "contain", background: "#555" })
    .toColourspace("srgb")
    .removeAlpha()
    .raw()
    .toBuffer();
  const pixels = WIDTH * HEIGHT;
  const frame = Buffer.alloc(pixels * 1.5);
  for (let pixel = 0; pixel < pixels; pixel++) {
    const [r, g, b] = [rgb[pixel * 3]!, rgb[pixel * 3 + 1]!, rgb[pixel * 3 + 2]!];
    const quarter = ((pixel / WIDTH) >> 1) * (WIDTH / 2) + ((pixel % WIDTH) >> 1);
    frame[pixel] = 16 + 0.257 * r + 0.504 * g + 0.098 * b;
    frame[pixels + quarter] = 128 - 0.148 * r - 0.291 * g + 0.439 * b;
    frame[pixels * 1.25 + quarter] = 128 + 0.439 * r - 0.368 * g - 0.071 * b;
  }
  const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420mpeg2\nFRAME\n`;
  return Buffer.concat([Buffer.from(header), frame]);
}

/** Options for a Chromium whose camera shows whatever was last given to `show`. */
export function fakeCamera() {
  const folder = mkdtempSync(join(tmpdir(), "wrs-camera-"));
  const file = join(folder, "camera.y4m");
  return {
    launchOptions: chromiumOptions([
      "--use-fake-device-for-media-stream",
      `--use-file-for-fake-video-capture=${file}`,
      "--deny-permission-prompts",
    ]),
    async show(subject: string | Buffer) {
      const picture = typeof subject === "string" ? await barcodePicture(subject) : subject;
      writeFileSync(`${file}.next`, await videoOf(picture));
      renameSync(`${file}.next`, file);
    },
    remove: () => rmSync(folder, { recursive: true }),
  };
}

interface FakeCamera {
  /** Grants permission. The picture appears when the camera next starts, so call it before opening Scan. */
  show: (codeOrPicture: string | Buffer) => Promise<void>;
}

/** `test` with a fake camera, which is denied until it is given something to show. */
export const test = base.extend<{ camera: FakeCamera }, { device: ReturnType<typeof fakeCamera> }>({
  device: [
    async ({}, use) => {
      const device = fakeCamera();
      await device.show("https://example.com");
      await use(device);
      device.remove();
    },
    { scope: "worker" },
  ],
  launchOptions: [({ device }, use) => use(device.launchOptions), { scope: "worker" }],
  camera: ({ device, context }, use) =>
    use({
      async show(subject) {
        await device.show(subject);
        await context.grantPermissions(["camera"]);
      },
    }),
});

export function openScanner(page: Page) {
  return page.getByRole("tab", { name: "Scan" }).click();
}

export async function typeDigits(page: Page, digits: string) {
  // With no camera the screen changes once, and would swallow a press made meanwhile.
  await page.getByRole("heading", { name: "Without the camera" }).waitFor();
  await page.getByRole("button", { name: "Type the digits" }).click();
  await page.getByLabel("Barcode digits").fill(digits);
  await page.getByRole("button", { name: "Look up" }).click();
}
