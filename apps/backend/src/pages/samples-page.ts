import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { printedDigits } from "@wrs/rules/barcode/gtin";
import colours from "@wrs/rules/look/colours.json" with { type: "json" };
import { html, raw } from "hono/html";
import { prepareZXingModule, writeBarcode } from "zxing-wasm/writer";
import { SAMPLE_BOTTLES } from "@/samples/sample-bottles";
import { accountPage } from "./account-page";

const { paper, ink } = colours.print;
// Wide gaps keep a second barcode out of the camera's view.
const STYLE = `
main { max-width: 60rem }
ul { display: grid; grid-template-columns: repeat(auto-fill, minmax(15rem, 1fr)); gap: 56px 48px; padding: 0 }
li { list-style: none; break-inside: avoid }
li h2 { margin: 0; font-size: 1.1rem }
li p { margin-bottom: 8px }
li img { width: 100%; padding: 12px; border-radius: 12px; background: ${paper} }
@media print { :root { --background: ${paper}; --onSurface: ${ink}; --onSurfaceVariant: ${ink} } ul { grid-template-columns: repeat(3, 1fr); gap: 32px } }`;

async function barcodeImage(digits: string): Promise<string> {
  const { svg } = await writeBarcode(digits, { format: "EAN13", scale: 3, addHRT: true });
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

export async function samplesPage(): Promise<string> {
  const wasm = createRequire(import.meta.url).resolve("zxing-wasm/writer/zxing_writer.wasm");
  prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(readFileSync(wasm)).buffer } });
  const cards = Object.values(SAMPLE_BOTTLES).map(async ({ gtin, name, shows }) => {
    const digits = printedDigits(gtin);
    return html`<li>
      <h2>${name}</h2>
      <p>${shows}</p>
      <img src="${await barcodeImage(digits)}" alt="Barcode ${digits}" />
    </li>`;
  });
  const page = await accountPage(
    "Sample barcodes",
    html`<style>
        ${raw(STYLE)}
      </style>
      <p>
        Print this page or leave it on a screen, open <a href="/scan">Scan</a> and aim at a barcode.
        You can also type its digits. These wines, reviews and prices are invented.
      </p>
      <ul>
        ${await Promise.all(cards)}
      </ul>`,
  );
  return page.toString();
}
