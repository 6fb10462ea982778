import { formatKm } from "@wrs/rules/distance";
import type { Freshness, Position, Store } from "@wrs/schemas/store";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Divider, Text } from "react-native-paper";
import { IconAction } from "@/components/common/IconAction";
import { Muted } from "@/components/common/Muted";
import { Section } from "@/components/common/Section";
import { Tag } from "@/components/common/Tag";
import { openWebLink } from "@/lib/links";
import { joinFacts } from "@/lib/wine-words";
import { GoogleStoreMap } from "@/platform/store-map";
import { layout } from "@/styles/layout";
import { usePalette } from "@/styles/theme";
import { RADIUS, SPACE } from "@/styles/tokens";
import { CountedAt } from "./CountedAt";
import { StorePlot } from "./StorePlot";

const STORES_ON_MAP = 10;
const DIRECTIONS = "https://www.google.com/maps/dir/?api=1&destination=";
const StoreMap = GoogleStoreMap ?? StorePlot;

interface Props<Row> {
  title: string;
  origin: Position | null;
  stores: Row[];
  /** What the store has. */
  children: (store: Row) => ReactNode;
}

/** A map of the first stores, over a list numbered to match it. */
export function RankedStores<Row extends Store & Freshness & { distanceKm: number | null }>({
  title,
  origin,
  stores,
  children,
}: Props<Row>): ReactElement {
  const palette = usePalette();
  return (
    <>
      <Section flush>
        <View style={styles.map}>
          <StoreMap origin={origin} stores={stores.slice(0, STORES_ON_MAP)} />
        </View>
      </Section>
      <Section title={title} flush>
        <View role="list">
          {stores.map((store, place) => (
            <View key={store.id} role="listitem">
              {place > 0 && <Divider />}
              <View style={[layout.row, styles.row]}>
                <Text
                  variant="labelLarge"
                  style={[
                    styles.place,
                    {
                      backgroundColor: palette.primaryContainer,
                      color: palette.onPrimaryContainer,
                    },
                  ]}
                >
                  {place + 1}
                </Text>
                <View style={styles.words}>
                  <Text variant="titleSmall">
                    {joinFacts(
                      store.name,
                      store.distanceKm === null ? null : formatKm(store.distanceKm),
                    )}
                  </Text>
                  <Muted variant="bodySmall">{joinFacts(store.retailer, store.address)}</Muted>
                  <View style={layout.wrap}>
                    {store.sample && <Tag>Sample</Tag>}
                    {children(store)}
                  </View>
                  <CountedAt {...store} />
                </View>
                {!store.sample && (
                  <IconAction
                    icon="directions"
                    iconColor={palette.primary}
                    label={`Directions to ${store.name}`}
                    onPress={() => openWebLink(`${DIRECTIONS}${store.lat}%2C${store.lng}`)}
                  />
                )}
              </View>
            </View>
          ))}
        </View>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  map: { aspectRatio: 8 / 5 },
  row: { alignItems: "flex-start", paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  place: {
    minWidth: 28,
    padding: SPACE.xs,
    textAlign: "center",
    borderRadius: RADIUS.round,
    overflow: "hidden",
  },
  words: { flex: 1, gap: SPACE.xs },
});
