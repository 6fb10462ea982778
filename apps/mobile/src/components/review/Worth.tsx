import { scoreHeadline } from "@wrs/rules/plain-words/shown";
import { describeStanding } from "@wrs/rules/plain-words/worth";
import { formatCents } from "@wrs/rules/price/money";
import { PROVINCE_FACTS } from "@wrs/rules/provinces";
import type { Wine } from "@wrs/schemas/wine";
import { worthEndpoint, type Worth } from "@wrs/schemas/worth";
import { Fragment, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Divider, Text } from "react-native-paper";
import { Glyph } from "@/components/common/Glyph";
import { Muted } from "@/components/common/Muted";
import { Section } from "@/components/common/Section";
import { PriceLine } from "@/components/price/PriceLine";
import { WineRow } from "@/components/wine/WineRow";
import { useEndpoint } from "@/hooks/use-endpoint";
import { useProvince } from "@/hooks/use-province";
import { layout } from "@/styles/layout";
import { usePalette } from "@/styles/theme";
import { SPACE } from "@/styles/tokens";

const GLYPHS = {
  good: "check-circle-outline",
  neutral: "information-outline",
  caution: "alert-circle-outline",
} as const;

interface Props {
  wine: Wine;
  gtin?: string;
}

/** Asked for apart from the wine, so that a scan never waits for it. */
function useWorth({ wine, gtin }: Props): Worth | undefined {
  const query = { province: useProvince(), gtin };
  return useEndpoint(worthEndpoint, { params: { id: wine.id }, query }).data;
}

export function IsItWorthIt(props: Props): ReactElement | null {
  const palette = usePalette();
  const { name } = PROVINCE_FACTS[useProvince()];
  const standing = useWorth(props)?.standing;
  if (!standing) return null;
  const { tone, verdict, detail } = describeStanding(standing, props.wine.style, name);
  return (
    <Section title="Is it worth it?">
      <View style={layout.row}>
        <Glyph name={GLYPHS[tone]} color={tone === "neutral" ? palette.primary : palette[tone]} />
        <View style={layout.fill}>
          <Text variant="titleSmall">{verdict}</Text>
          <Muted>{detail}</Muted>
        </View>
      </View>
    </Section>
  );
}

export function AlsoTry(props: Props): ReactElement | null {
  const worth = useWorth(props);
  if (!worth?.alsoTry.length) return null;
  const { review, otherVintageReview } = props.wine;
  const reviewed = review
    ? "Better reviewed"
    : otherVintageReview
      ? "Reviewed at least as well"
      : "Reviewed by critics";
  return (
    <View role="region" aria-label="Also try">
      <Section title="Also try" flush>
        <Muted
          style={styles.reason}
        >{`${reviewed}, for ${formatCents(worth.maxCents)} or less`}</Muted>
        {worth.alsoTry.map((wine) => (
          <Fragment key={wine.id}>
            <Divider />
            <WineRow wine={wine} borrowedScore={wine.otherYear?.score}>
              <PriceLine wine={wine} />
              {wine.otherYear && (
                <Muted variant="labelMedium">{scoreHeadline(wine.otherYear)}</Muted>
              )}
            </WineRow>
          </Fragment>
        ))}
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  reason: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
});
