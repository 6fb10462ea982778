import { countOf } from "@wrs/rules/text";
import type { CellarEntry } from "@wrs/schemas/cellar";
import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { Muted } from "@/components/common/Muted";
import { Tag } from "@/components/common/Tag";
import { WineRow } from "@/components/wine/WineRow";
import { rowWine } from "@/lib/kept-wine-row";

export function EntryRow({ entry }: { entry: CellarEntry }): ReactElement {
  const { push } = useRouter();
  const { id, wine, quantity, source, myRating } = entry;
  return (
    <WineRow wine={rowWine(wine, entry)} onPress={() => push(`/entries/${id}`)}>
      <>
        {quantity > 0 ? (
          <Tag tone="primary">{countOf(quantity, "bottle")}</Tag>
        ) : (
          <Tag>Past purchase</Tag>
        )}
        {source === "wine_club" && <Tag>Wine club</Tag>}
        {myRating !== null && <Muted variant="labelMedium">You gave it {myRating}/5</Muted>}
      </>
    </WineRow>
  );
}
