import type { Wine } from "@wrs/schemas/wine";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { Tag } from "@/components/common/Tag";

/** Says so when a friend's bottle opened as another year, because the catalogue lacks theirs. */
export function FriendsYear({ wine }: { wine: Wine }): ReactElement | null {
  const year = Number(useLocalSearchParams<{ friendsYear?: string }>().friendsYear);
  if (!year || wine.vintages.some(({ vintage }) => vintage === year)) return null;
  const shown = wine.vintage ? `the ${wine.vintage}` : "the same wine without a year";
  return (
    <Tag tone="caution">{`Your friend has the ${year}. We don't have that year, so this is ${shown}.`}</Tag>
  );
}
