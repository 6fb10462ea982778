import { countOf } from "@wrs/rules/text";
import type { ReactElement } from "react";
import { LinkRow } from "@/components/common/LinkRow";
import type { ListWithItems } from "@/store/holdings-selectors";

interface Props {
  list: ListWithItems;
  onPress: () => void;
}

export function ListRow({ list: { name, items }, onPress }: Props): ReactElement {
  return (
    <LinkRow
      icon="cart-outline"
      title={name}
      detail={countOf(items.length, "wine")}
      onPress={onPress}
    />
  );
}
