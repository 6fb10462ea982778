import type { CuratedKind, HomeList } from "@wrs/schemas/content";
import type { WineSummary } from "@wrs/schemas/wine";
import { Fragment, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Divider, Text, TouchableRipple } from "react-native-paper";
import { ActionButton } from "@/components/common/ActionButton";
import { Section } from "@/components/common/Section";
import { WineRow } from "@/components/wine/WineRow";
import { layout } from "@/styles/layout";
import { usePalette } from "@/styles/theme";
import { RADIUS, SPACE } from "@/styles/tokens";
import { HomeSection } from "./HomeSection";
import { ListChooser } from "./ListChooser";

const TABS: [CuratedKind, string][] = [
  ["top_price", "Price"],
  ["top_score", "Score"],
  ["top_style", "Style"],
];
const SHOWN_AT_FIRST = 4;

function FoldedWines({ wines }: { wines: WineSummary[] }): ReactElement {
  const [count, setCount] = useState(SHOWN_AT_FIRST);
  return (
    <Section flush>
      {wines.slice(0, count).map((wine, place) => (
        <Fragment key={wine.id}>
          {place > 0 && <Divider />}
          <WineRow wine={wine} />
        </Fragment>
      ))}
      {wines.length > count && (
        <ActionButton mode="text" icon="chevron-down" onPress={() => setCount(wines.length)}>
          Show all {wines.length}
        </ActionButton>
      )}
    </Section>
  );
}

export function TopTens({ lists }: { lists: HomeList[] }): ReactElement | null {
  const palette = usePalette();
  const [tapped, setTapped] = useState<CuratedKind>();
  const open = tapped ?? lists.find(({ kind }) => kind !== "occasion")?.kind;
  if (!open) return null;
  return (
    <HomeSection title="Top 10">
      <View
        role="tablist"
        aria-label="Top 10"
        style={[styles.tabs, { backgroundColor: palette.surfaceVariant }]}
      >
        {TABS.map(([kind, label]) => (
          <TouchableRipple
            key={kind}
            role="tab"
            aria-selected={kind === open}
            borderless
            onPress={() => setTapped(kind)}
            style={[
              layout.touchable,
              styles.tab,
              kind === open && { backgroundColor: palette.primary },
            ]}
          >
            <Text
              variant="labelLarge"
              style={{ color: kind === open ? palette.onPrimary : palette.onSurfaceVariant }}
            >
              {label}
            </Text>
          </TouchableRipple>
        ))}
      </View>
      <ListChooser key={open} lists={lists.filter(({ kind }) => kind === open)}>
        {(wines) => <FoldedWines wines={wines} />}
      </ListChooser>
    </HomeSection>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: "row", padding: SPACE.xs, borderRadius: RADIUS.card },
  tab: { flex: 1, alignItems: "center", justifyContent: "center", borderRadius: RADIUS.card - 2 },
});
