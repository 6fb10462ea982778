import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { scanGrayBuffer, ZBarConfigType, ZBarScanner, ZBarSymbolType } from "@undecaf/zbar-wasm";
import { normaliseCode } from "@wrs/rules/barcode/normalise";
import { prepareZXingModule, readBarcodes, type ReadInputBarcodeFormat } from "zxing-wasm/reader";
import type { Grey } from "../open-photo";

// Left alone, zxing-wasm fetches its wasm from a CDN.
const wasm = readFileSync(
  createRequire(import.meta.url).resolve("zxing-wasm/reader/zxing_reader.wasm"),
);
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasm).buffer } });

const STRIPED: ReadInputBarcodeFormat[] = ["EAN13", "EAN8", "UPCA", "UPCE"];
const ANY: ReadInputBarcodeFormat[] = [...STRIPED, "ITF14", "QRCode", "DataMatrix"];
const SELF_CORRECTING = /^(QRCode|DataMatrix)/;

export interface Decoded {
  gtin: string;
  /** Read on many lines, so that one look is enough for a code in the catalogue. */
  clear: boolean;
  /** Square codes correct their own errors, and a case's code is read by one decoder alone. */
  trusted: boolean;
}

function decoded(text: string, format: string, clear: boolean): Decoded[] {
  const code = normaliseCode(text, format);
  const trusted = clear && (SELF_CORRECTING.test(format) || text.length === 14);
  return code.ok ? [{ gtin: code.gtin, clear, trusted }] : [];
}

/** The codes in a picture, the one nearest its middle first. `upright` pictures hold only vertical bars. */
export async function readWithZxing(
  { pixels, width, height }: Grey,
  upright = false,
): Promise<Decoded[]> {
  // As a PGM file it takes a quarter of the memory of the RGBA that is otherwise asked for.
  const file = Buffer.concat([Buffer.from(`P5 ${width} ${height} 255\n`), pixels]);
  const results = await readBarcodes(file, {
    formats: upright ? STRIPED : ANY,
    tryRotate: !upright,
    tryDownscale: !upright,
    tryInvert: !upright,
  });
  const offCentre = ({ position: { topLeft, bottomRight } }: (typeof results)[number]): number =>
    Math.hypot(topLeft.x + bottomRight.x - width, topLeft.y + bottomRight.y - height);
  return results
    .sort((a, b) => offCentre(a) - offCentre(b))
    .flatMap(({ text, format, lineCount }) =>
      decoded(text, format, SELF_CORRECTING.test(format) || lineCount >= 4),
    );
}

export async function readWithZbar({ pixels, width, height }: Grey): Promise<Decoded[]> {
  // A scanner that is used again can repeat the last picture's code.
  const scanner = await ZBarScanner.create();
  try {
    const { ZBAR_NONE, ZBAR_EAN13, ZBAR_EAN8, ZBAR_UPCE } = ZBarSymbolType;
    for (const type of [ZBAR_NONE, ZBAR_EAN13, ZBAR_EAN8, ZBAR_UPCE])
      scanner.setConfig(type, ZBarConfigType.ZBAR_CFG_ENABLE, Number(type !== ZBAR_NONE));
    const symbols = await scanGrayBuffer(new Uint8Array(pixels).buffer, width, height, scanner);
    return symbols.flatMap((symbol) =>
      decoded(symbol.decode(), symbol.typeName.replace("ZBAR_", ""), false),
    );
  } finally {
    scanner.destroy();
  }
}
