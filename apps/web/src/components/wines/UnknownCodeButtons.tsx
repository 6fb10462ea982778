import { printedDigits } from "@wrs/rules/barcode/gtin";
import type { ReactElement } from "react";
import { WINE_FIELD } from "@/components/form/Picker";
import { AddWineButton, LinkBarcodeButton } from "./WineButtons";

export function UnknownCodeButtons({ gtin }: { gtin: string }): ReactElement {
  const code = { variant: "ghost", barcode: printedDigits(gtin) } as const;
  return (
    <>
      <LinkBarcodeButton {...code} title="Link to a wine" wineField={WINE_FIELD} />
      <AddWineButton {...code} />
    </>
  );
}
