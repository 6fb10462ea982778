import { describeRetailerSweetness } from "@wrs/rules/plain-words/shown";
import type { RetailerSweetness } from "@wrs/schemas/review";
import type { ReactElement } from "react";
import { Text } from "react-native-paper";
import { Muted } from "@/components/common/Muted";

export function StoreSweetness({ sweetness }: { sweetness: RetailerSweetness }): ReactElement {
  return (
    <Muted>
      <Text variant="labelLarge">{sweetness.meaning}</Text>
      {` · ${describeRetailerSweetness(sweetness)}`}
    </Muted>
  );
}
