import type { Price } from "@wrs/schemas/price";
import type { Wine } from "@wrs/schemas/wine";
import { PROVINCE_FACTS } from "../provinces";
import { formatCents } from "./money";
import { describeSize, isSameSize, isStandardBottle } from "./size";
import { describeOtherYearPrice } from "./wording";

export interface ShelfWording {
  /** Stands in place of the bare amount when that is not this bottle's. */
  headline: string | null;
  note: string | null;
}

type Context = Pick<Wine, "otherVintagePrice" | "scannedSize" | "unsizedOthers">;

function unsizedNote({ retailer }: Price, { scannedSize, unsizedOthers }: Context): string | null {
  const inHand = scannedSize && !isStandardBottle(scannedSize) && describeSize(scannedSize);
  const amounts = unsizedOthers.map(({ shownCents }) => formatCents(shownCents));
  const others = amounts.join(", ").replace(/, (?=\S+$)/, " and ");
  const beside = others && ` ${retailer} also lists it at ${others}.`;
  if (inHand)
    return `No size is given, so this may not be the ${inHand} that you scanned.${beside}`;
  return beside ? `Likeliest to be the full bottle.${beside}` : null;
}

/** Words a price so that it can't be taken for that of another year or size than its own. */
export function describeShelfPrice(price: Price, context: Context): ShelfWording {
  const { otherVintagePrice: otherYear, scannedSize } = context;
  const province = PROVINCE_FACTS[price.province].name;
  const otherSize = !!scannedSize && price.sizeMl !== null && !isSameSize(price, scannedSize);
  const inHand = otherSize ? `the ${describeSize(scannedSize)} that you scanned` : null;
  if (otherYear) {
    return {
      headline: describeOtherYearPrice(otherYear, price.shownCents),
      note: `We have no price for this year${inHand ? `, or ${inHand},` : ""} in ${province}.`,
    };
  }
  if (inHand) {
    return {
      headline: `The ${describeSize(price)} is ${formatCents(price.shownCents)}`,
      note: `Only another size is priced in ${province}, not ${inHand}.`,
    };
  }
  return { headline: null, note: price.sizeMl === null ? unsizedNote(price, context) : null };
}
