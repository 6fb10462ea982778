import type { Freshness } from "@wrs/schemas/store";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Muted } from "@/components/common/Muted";
import { Tag } from "@/components/common/Tag";
import { layout } from "@/styles/layout";

export function CountedAt({ updatedAt, outOfDate }: Freshness): ReactElement {
  const time = new Date(updatedAt).toLocaleString("en-CA", {
    dateStyle: "medium",
    timeStyle: "short",
  });
  return (
    <View style={layout.wrap}>
      <Muted variant="bodySmall">Counted {time}</Muted>
      {outOfDate && <Tag tone="caution">Stock may be out of date</Tag>}
    </View>
  );
}
