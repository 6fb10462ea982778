import type { CodeKind } from "@wrs/schemas/scan";
import { completeGtin, hasValidCheckDigit } from "./gtin";

export type CodeProblem =
  "unrelated_qr" | "not_digits" | "wrong_length" | "check_digit" | "rounded";

export interface ProductCode {
  ok: true;
  gtin: string;
  kind: CodeKind;
  /** The less likely reading of eight digits that are valid both as EAN-8 and as UPC-E. */
  alternative?: string;
}
export type CodeReading = ProductCode | { ok: false; problem: CodeProblem; message: string };

const PROBLEMS: Record<CodeProblem, string> = {
  unrelated_qr:
    "That QR code doesn't name a product. Look for the striped barcode on the back label.",
  not_digits: "A barcode has only digits. Type the numbers under the stripes.",
  wrong_length: "A barcode has 8, 12 or 13 digits. Include the small ones at each end.",
  check_digit: "Those digits don't make a barcode. Check them against the bottle.",
  rounded: "A spreadsheet rounded this barcode, so its digits are lost.",
};

const DIGITAL_LINK = /^https?:\/\/[^/?#]+\/(?:[^?#]*\/)?(?:01|gtin)\/(\d{12,14}|\d{8})(?:[/?#]|$)/i;
/** A decoder may put the symbol's name, such as ]d2 or ]E0, and an FNC1 before its text. */
const SYMBOL_MARKS = /^(?:\][a-z]\d)?\p{Cc}?/iu;
/** GS1's field 01: bare at the start or after an FNC1, or in brackets as it is printed. */
const ELEMENT_STRING = /(?:^|\p{Cc})01(\d{14})|\(01\) ?(\d{14})(?!\d)/u;
/** These hold any text, so bare digits in them name no product. */
const SQUARE_SYMBOL = /^(qr|datamatrix)/;
/** What spreadsheets put around digits: '012, ="012" and 12.0. */
const CELL_DRESSING = /^'|^="|"$|\.0$/g;
const SEPARATORS = /[\s\u200b-\u2015\u2212-]/g;

function refuse(problem: CodeProblem): CodeReading {
  return { ok: false, problem, message: PROBLEMS[problem] };
}

function expandUpcE(digits: string): string | undefined {
  if (!/^[01]\d{7}$/.test(digits)) return undefined;
  const last = digits.charAt(6);
  const kept = last <= "2" ? 3 : last === "3" ? 4 : last === "4" ? 5 : 6;
  const maker = digits.slice(0, kept) + (last <= "2" ? last : "");
  const item = last >= "5" ? last : digits.slice(kept, 6);
  const gtin = completeGtin(maker + item.padStart(11 - maker.length, "0"));
  return gtin.endsWith(digits.charAt(7)) ? gtin : undefined;
}

/** The valid readings, likeliest first. */
function readingsOf(digits: string, symbol: string): (string | undefined)[] {
  const padded = hasValidCheckDigit(digits) ? digits.padStart(14, "0") : undefined;
  if (digits.length > 8 || symbol === "ean8") return [padded];
  const expanded = expandUpcE(digits);
  if (symbol === "upce") return [expanded];
  // GS1 starts every UPC-E with 0, and keeps EAN-8 codes that start with 0 for use inside stores.
  return digits.startsWith("0") ? [expanded, padded] : [padded, expanded];
}

export function kindOfGtin(gtin: string): CodeKind {
  if (/^[1-8]/.test(gtin)) return "case";
  if (/^(9|0(0[24]|2)|0{6}[02])/.test(gtin)) return "in_store";
  if (/^097[7-9]/.test(gtin)) return "book";
  return /^0(98[0-3]|99)/.test(gtin) ? "coupon" : "product";
}

/** The bottle that a case usually holds: the same digits with a new check digit. */
export function bottleOfCase(gtin: string): string {
  return completeGtin(gtin.slice(1, 13));
}

/** Reads any spelling of a barcode. `format` is the decoder's name for the symbol, in any spelling. */
export function normaliseCode(scanned: string, format?: string): CodeReading {
  const text = scanned
    .normalize("NFKC")
    .trim()
    .replace(CELL_DRESSING, "")
    .replace(SYMBOL_MARKS, "");
  const symbol = format?.toLowerCase().replace(/[^a-z0-9]/g, "") ?? "";
  const embedded = (DIGITAL_LINK.exec(text) ?? ELEMENT_STRING.exec(text))?.slice(1).find(Boolean);
  if (!embedded && (SQUARE_SYMBOL.test(symbol) || /^[a-z]+:/i.test(text)))
    return refuse("unrelated_qr");
  if (/^\d([.,]\d+)?e\+?\d+$/i.test(text)) return refuse("rounded");

  const digits = embedded?.padStart(14, "0") ?? text.replace(SEPARATORS, "");
  if (!/^\d*$/.test(digits)) return refuse("not_digits");
  // Part of an ITF symbol reads as a shorter, well-formed one.
  const shortest = symbol.startsWith("itf") ? 14 : 8;
  if (digits.length < shortest || digits.length > 14 || /^0+$/.test(digits))
    return refuse("wrong_length");

  const [gtin, alternative] = readingsOf(digits, symbol).filter(Boolean);
  if (!gtin) return refuse("check_digit");
  return { ok: true, gtin, kind: kindOfGtin(gtin), ...(alternative && { alternative }) };
}
