import { cellarTotals } from "@wrs/rules/cellar/entries";
import { inListOrder, LIST_ORDERS, type ListOrder } from "@wrs/rules/cellar/list-order";
import { formatCents } from "@wrs/rules/price/money";
import { capitalise, countOf } from "@wrs/rules/text";
import { useRouter } from "expo-router";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { SyncedList } from "@/components/account/SyncedList";
import { ActionButton } from "@/components/common/ActionButton";
import { Choices } from "@/components/common/Choices";
import { Muted } from "@/components/common/Muted";
import { Notice } from "@/components/common/Notice";
import { Section } from "@/components/common/Section";
import { usePricedItems } from "@/hooks/use-priced-items";
import type { ListWithItems } from "@/store/holdings-selectors";
import { layout } from "@/styles/layout";
import { ListItemCard } from "./ListItemCard";

const ORDERS = LIST_ORDERS.map((value) => ({ value, label: capitalise(value) }));

function describeTotal(bottles: number, unpriced: number): string {
  if (unpriced === bottles) return "No prices to add up";
  const leftOut = unpriced > 0 ? `, leaving out ${countOf(unpriced, "bottle")}` : "";
  return `At shelf prices${leftOut}`;
}

export function ListWines({ list }: { list: ListWithItems }): ReactElement {
  const router = useRouter();
  const [order, setOrder] = useState<ListOrder>("region");
  const rows = inListOrder(usePricedItems(list), order);
  const { bottles, valueCents, unpriced } = cellarTotals(
    rows.map(({ item, wine }) => ({ ...item, pricePaidCents: wine.price?.shownCents ?? null })),
  );
  const wines = rows.map(({ wine }) => wine.id).join();
  const header = (
    <>
      <Section>
        <View>
          <Text variant="titleLarge">
            {countOf(bottles, "bottle")}
            {unpriced < bottles && ` · ${formatCents(valueCents)}`}
          </Text>
          <Muted>{describeTotal(bottles, unpriced)}</Muted>
        </View>
        <ActionButton
          icon="map-marker-outline"
          onPress={() => router.push(`/nearest?wines=${wines}`)}
        >
          Find nearest store
        </ActionButton>
      </Section>
      <View style={layout.wrap}>
        <Muted variant="labelLarge">Sort by</Muted>
        <Choices label="Sort by" options={ORDERS} value={order} onChange={setOrder} />
      </View>
    </>
  );
  return (
    <SyncedList
      rows={rows}
      keyOf={({ item }) => item.id}
      renderRow={(row) => <ListItemCard {...row} />}
      header={rows.length > 0 && header}
      empty={
        <Notice
          icon="cart-outline"
          title="This list is empty"
          message="Open a wine and choose “Add to list”."
        >
          <ActionButton onPress={() => router.navigate("/search")}>Search wines</ActionButton>
        </Notice>
      }
    />
  );
}
