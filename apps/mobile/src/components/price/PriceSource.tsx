import { mayHaveChanged } from "@wrs/rules/price/ageing";
import { describeSource } from "@wrs/rules/price/wording";
import type { Price } from "@wrs/schemas/price";
import type { ReactElement } from "react";
import { Text } from "react-native-paper";
import { Muted } from "@/components/common/Muted";
import { usePalette } from "@/styles/theme";

export function PriceSource({ price }: { price: Price }): ReactElement {
  const { caution } = usePalette();
  return (
    <>
      <Muted variant="bodySmall">{describeSource(price)}</Muted>
      {mayHaveChanged(price, Date.now()) && (
        <Text variant="labelMedium" style={{ color: caution }}>
          This price may have changed.
        </Text>
      )}
    </>
  );
}
