import { describeSize, isSameSize, isStandardBottle } from "@wrs/rules/price/size";
import { countOf } from "@wrs/rules/text";
import type { Price } from "@wrs/schemas/price";
import type { SizeCount } from "@wrs/schemas/store";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { Tag } from "@/components/common/Tag";
import { layout } from "@/styles/layout";

type Bottle = Pick<SizeCount, "sizeMl" | "pack" | "sku">;

function nameOf(bottle: Bottle): string {
  return describeSize(bottle) ?? (bottle.sku ? `No. ${bottle.sku}` : "Size not given");
}

function isPriced(size: Bottle, price: Price): boolean {
  return isSameSize(size, price) || size.sku === price.sku;
}

/** False when one plain count can be taken for that of the bottle priced, or of any usual one. */
export function needsSizes(sizes: SizeCount[], price?: Price | null): boolean {
  const [only] = sizes;
  if (!only || sizes.length > 1) return sizes.length > 1;
  if (only.sizeMl === null && only.sku === null) return false;
  return price ? !isPriced(only, price) : only.sizeMl !== null && !isStandardBottle(only);
}

function SizeLine({ name, count }: { name: string; count?: { stores: number } }): ReactElement {
  return (
    <View accessible style={layout.wrap}>
      <Text variant="titleSmall" style={layout.fill}>
        {name}
      </Text>
      {count?.stores ? (
        <Tag tone="good">{`In stock at ${countOf(count.stores, "store")}`}</Tag>
      ) : (
        <Tag>{count ? "Out of stock" : "No counts"}</Tag>
      )}
    </View>
  );
}

interface ProvinceProps {
  sizes: (SizeCount & { stores: number })[];
  price: Price | null;
}

/** A province's stock, with the size that is priced first. */
export function StockBySize({ sizes, price }: ProvinceProps): ReactElement {
  const priced = price ? sizes.find((size) => isPriced(size, price)) : undefined;
  return (
    <View style={layout.stack}>
      {price && <SizeLine name={nameOf(price)} count={priced} />}
      {sizes.map(
        (size) =>
          size !== priced && <SizeLine key={nameOf(size)} name={nameOf(size)} count={size} />,
      )}
    </View>
  );
}

/** One store's counts. They flow in the parent's wrapping row. */
export function StoreCounts({
  sizes,
  named,
}: {
  sizes: SizeCount[];
  named: boolean;
}): ReactElement[] {
  return sizes.map((size) => (
    <Tag key={nameOf(size)} tone={size.quantity > 0 ? "good" : "neutral"}>
      {`${named ? `${nameOf(size)}: ` : ""}${size.quantity > 0 ? `${size.quantity} in stock` : "none"}`}
    </Tag>
  ));
}
