import { describeTiming, flavourKey } from "@wrs/rules/plain-words/shown";
import { FLAVOUR_MEANINGS } from "@wrs/rules/plain-words/vocabulary/flavour-meanings";
import { TASTE_SCALES, type PlainWords, type RetailerSweetness } from "@wrs/schemas/review";
import { Fragment, type ReactElement } from "react";
import { Pressable, View } from "react-native";
import { Text } from "react-native-paper";
import { Glyph } from "@/components/common/Glyph";
import { Muted } from "@/components/common/Muted";
import { Section } from "@/components/common/Section";
import { layout } from "@/styles/layout";
import { usePalette } from "@/styles/theme";
import { FlavourChips } from "./FlavourChips";
import { Proof } from "./Proof";
import { Scale } from "./Scale";
import { StoreSweetness } from "./StoreSweetness";
import { SCALE_WORDS } from "./taste-scales";

interface Props {
  title: string;
  writer: "The critic" | "The store";
  text: string;
  plain: PlainWords;
  sweetness: RetailerSweetness | null;
  /** The words are of this very bottle, so its drinking window can be set against today. */
  ofThisYear: boolean;
  /** The key in `plain.proof` whose words are shown. */
  chosen: string | null;
  onChoose: (key: string) => void;
}

/** Shows only what the text speaks of, and nothing when it speaks of none of it. */
export function TasteProfile(props: Props): ReactElement | null {
  const { title, writer, text, plain, sweetness, ofThisYear, chosen, onChoose } = props;
  const { primary } = usePalette();
  const { flavours, proof = {} } = plain;
  const levels = { ...plain, sweetness: plain.sweetness ?? sweetness?.level };
  const scales = TASTE_SCALES.filter((scale) => levels[scale]);
  const timing = describeTiming(plain, ofThisYear ? new Date().getFullYear() : null, writer);
  if (flavours.length === 0 && scales.length === 0 && !timing) return null;

  const proofOf = (key: string, meaning?: string): ReactElement | false =>
    key === chosen &&
    key in proof && <Proof writer={writer} text={text} spans={proof[key]!} meaning={meaning} />;
  const flavour = flavours.find((name) => flavourKey(name) === chosen);
  return (
    <Section title={title}>
      {flavours.length > 0 && (
        <FlavourChips
          flavours={flavours}
          chosen={flavour ?? null}
          onChoose={(name) => onChoose(flavourKey(name))}
        />
      )}
      {flavour &&
        proofOf(
          flavourKey(flavour),
          FLAVOUR_MEANINGS[flavour] && `It has ${FLAVOUR_MEANINGS[flavour]}.`,
        )}
      {scales.map((scale) => {
        const { title, meaning } = SCALE_WORDS[scale];
        const steps: Record<string, string> = SCALE_WORDS[scale].steps;
        return (
          <Fragment key={scale}>
            <Scale
              title={title}
              steps={Object.values(steps)}
              value={steps[levels[scale]!]!}
              open={chosen === scale}
              onPress={scale in proof ? () => onChoose(scale) : undefined}
            />
            {proofOf(scale, meaning)}
            {scale === "sweetness" && sweetness && <StoreSweetness sweetness={sweetness} />}
          </Fragment>
        );
      })}
      {timing && (
        <Pressable
          role="button"
          aria-expanded={chosen === "keep"}
          disabled={!proof.keep}
          onPress={() => onChoose("keep")}
          style={({ pressed }) => [layout.stack, pressed && { opacity: 0.6 }]}
        >
          <View style={layout.row}>
            <Muted variant="labelMedium" style={layout.fill}>
              When to drink it
            </Muted>
            {proof.keep && <Glyph name={chosen === "keep" ? "menu-up" : "menu-down"} size={20} />}
          </View>
          <View style={layout.row}>
            <Glyph name="calendar-clock-outline" color={primary} />
            <View style={layout.fill}>
              <Text variant="titleSmall">{timing.advice}</Text>
              <Muted>{timing.source}</Muted>
            </View>
          </View>
        </Pressable>
      )}
      {proofOf("keep")}
      {Object.keys(proof).length > 0 && (
        <Muted variant="bodySmall">Tap any of these to see the words it came from.</Muted>
      )}
    </Section>
  );
}
