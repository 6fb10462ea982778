import { useRouter } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";
import { Glyph } from "@/components/common/Glyph";
import { layout } from "@/styles/layout";
import { SPACE } from "@/styles/tokens";
import { NotThisWine } from "./NotThisWine";

interface Props {
  /** The wine that the shopper has open. */
  wineId: string;
  similar: { wineId: string; name: string; vintage: number | null };
  children: ReactNode;
}

/** A wine that may be the same, which opens on a page of its own. */
export function SimilarWine({ wineId, similar, children }: Props): ReactElement {
  const router = useRouter();
  const { name, vintage } = similar;
  return (
    <View>
      <TouchableRipple role="button" onPress={() => router.push(`/wines/${similar.wineId}`)}>
        <View style={[layout.row, layout.touchable]}>
          <View style={styles.words}>
            <Text variant="titleSmall">{vintage ? `${name} ${vintage}` : name}</Text>
            {children}
          </View>
          <Glyph name="chevron-right" />
        </View>
      </TouchableRipple>
      <NotThisWine
        wineId={wineId}
        name={name}
        mismatch={{ about: "similar", wineId: similar.wineId }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ words: { flex: 1, gap: SPACE.xs } });
