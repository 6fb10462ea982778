import { printedDigits } from "@wrs/rules/barcode/gtin";
import { normaliseCode, type ProductCode } from "@wrs/rules/barcode/normalise";
import { wineChoicesEndpoint } from "@wrs/schemas/admin/wines";
import type { ReactElement } from "react";
import { useDebounce } from "use-debounce";
import { Callout } from "@/components/ui/callout";
import { useRead } from "@/hooks/use-api";
import { TYPING_PAUSE_MS } from "@/lib/api";

const ODDITIES: Record<ProductCode["kind"], string | null> = {
  product: null,
  case: "This is the code of a case, not of a bottle.",
  in_store: "This is an in-store code, which another shop may use for something else.",
  book: "This is the code of a book or a magazine.",
  coupon: "This is the code of a coupon or a receipt.",
};

/** Says how typed digits will be read, and which wine a scan of them opens now. */
export function BarcodeAdvice({ typed }: { typed: string }): ReactElement | null {
  const [settled] = useDebounce(typed, TYPING_PAUSE_MS);
  const code = normaliseCode(settled);
  const q = code.ok ? code.gtin : "";
  const carriers = useRead(wineChoicesEndpoint, { query: { q } }, { enabled: code.ok }).data?.items;
  if (!code.ok || !carriers) return null;
  const [carrier] = carriers;
  return (
    <Callout tone={ODDITIES[code.kind] ? "caution" : carrier ? "plain" : "good"}>
      {printedDigits(code.gtin)} is a valid barcode.{" "}
      {carrier ? `It is on ${carrier.title}.` : "No wine has it yet."} {ODDITIES[code.kind]}
    </Callout>
  );
}
