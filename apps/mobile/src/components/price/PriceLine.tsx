import { PROVINCE_FACTS } from "@wrs/rules/provinces";
import type { Pricing } from "@wrs/schemas/wine";
import type { ReactElement } from "react";
import { Muted } from "@/components/common/Muted";
import { useProvince } from "@/hooks/use-province";
import type { RowWine } from "@/lib/kept-wine-row";
import { NOT_LISTED } from "@/lib/wine-words";
import { OtherSale } from "./OtherSale";
import { PriceTag } from "./PriceTag";

function NoPrice({ provinceHasPrices }: { provinceHasPrices: boolean }): ReactElement {
  const { name } = PROVINCE_FACTS[useProvince()];
  return (
    <Muted variant="bodySmall">
      {provinceHasPrices ? NOT_LISTED : `No prices for ${name} yet`}
    </Muted>
  );
}

/**
 * A row's price, or else another year's, or else why there is none. It is empty when the phone doesn't
 * know. Its pieces flow in the parent's wrapping row.
 */
export function PriceLine({
  wine,
}: {
  wine: Pick<RowWine, "id" | keyof Pricing>;
}): ReactElement | null {
  const { otherVintagePrice: otherYear, otherSale, provinceHasPrices } = wine;
  const price = wine.price ?? otherYear?.price;
  if (!price)
    return provinceHasPrices === undefined ? null : (
      <NoPrice provinceHasPrices={provinceHasPrices} />
    );
  return (
    <>
      <PriceTag price={price} otherYear={otherYear} />
      {otherSale && <OtherSale sale={otherSale} shown={price} wineId={wine.id} />}
    </>
  );
}
