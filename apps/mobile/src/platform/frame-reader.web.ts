import type { Sighting } from "@wrs/rules/barcode/scan-session";
import { BarcodeDetector, prepareZXingModule, purgeZXingModule } from "barcode-detector/ponyfill";
import decoderUrl from "zxing-wasm/reader/zxing_reader.wasm";

const LONGEST_EDGE = 1280;

// Left alone, the decoder would come from a CDN.
const overrides = { locateFile: () => decoderUrl };

/** Fetches the decoder once. A fetch that failed is tried again by the next call. */
export function prepareDecoder(): void {
  prepareZXingModule({ overrides, fireImmediately: true }).catch(purgeZXingModule);
}

/** Draws the middle of the picture, as much of it as `zoom` leaves. */
export function drawFrame(
  video: HTMLVideoElement,
  zoom: number,
  canvas = document.createElement("canvas"),
  longestEdge = Infinity,
): CanvasRenderingContext2D {
  const { videoWidth, videoHeight } = video;
  const scale = Math.min(1, (longestEdge * zoom) / Math.max(videoWidth, videoHeight));
  const [width, height] = [videoWidth * scale, videoHeight * scale];
  canvas.width = width / zoom;
  canvas.height = height / zoom;
  const context = canvas.getContext("2d", { willReadFrequently: true })!;
  context.drawImage(video, (canvas.width - width) / 2, (canvas.height - height) / 2, width, height);
  return context;
}

export function frameReader(video: HTMLVideoElement): (zoom: number) => Promise<Sighting[]> {
  prepareDecoder();
  const canvas = document.createElement("canvas");
  const detector = new BarcodeDetector({
    formats: ["ean_13", "ean_8", "upc_a", "upc_e", "itf", "qr_code", "data_matrix"],
  });
  let inverted = false;
  return async (zoom) => {
    const context = drawFrame(video, zoom, canvas, LONGEST_EDGE);
    if (inverted) {
      context.globalCompositeOperation = "difference";
      context.fillStyle = "white";
      context.fillRect(0, 0, canvas.width, canvas.height);
    }
    const found = await detector.detect(context.getImageData(0, 0, canvas.width, canvas.height));
    // The decoder can't read light bars on a dark label, so such frames take turns until one reads.
    if (found.every(({ format }) => /qr_code|data_matrix/.test(format))) inverted = !inverted;
    return found.map(({ rawValue, format, boundingBox }) => ({
      text: rawValue,
      format,
      size: Math.max(boundingBox.width, boundingBox.height),
    }));
  };
}
