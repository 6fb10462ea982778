import type { CellarEntry } from "@wrs/schemas/cellar";
import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { Muted } from "@/components/common/Muted";
import { Tag } from "@/components/common/Tag";
import { WineRow } from "@/components/wine/WineRow";
import { rowWine } from "@/lib/kept-wine-row";
import { describeBottles, describeRating } from "./entry-words";

export function EntryRow({ entry }: { entry: CellarEntry }): ReactElement {
  const { push } = useRouter();
  const { id, wine, quantity, source, myRating } = entry;
  return (
    <WineRow wine={rowWine(wine, entry)} onPress={() => push(`/entries/${id}`)}>
      <>
        <Tag tone={quantity > 0 ? "primary" : "neutral"}>{describeBottles(entry)}</Tag>
        {source === "wine_club" && <Tag>Wine club</Tag>}
        {myRating !== null && <Muted variant="labelMedium">{describeRating(entry)}</Muted>}
      </>
    </WineRow>
  );
}
