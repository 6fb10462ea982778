import { describeVintage } from "@wrs/rules/catalogue/vintage";
import type { Wine } from "@wrs/schemas/wine";
import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { LinkRow } from "@/components/common/LinkRow";
import { Section } from "@/components/common/Section";
import { rowWine } from "@/lib/kept-wine-row";
import { joinFacts } from "@/lib/wine-words";
import { selectEntries } from "@/store/holdings-selectors";
import { usePhoneState } from "@/store/store";
import { describeBottles, describeRating } from "./entry-words";

const MOST_SHOWN = 5;

/** Answers "have I had this before?" with the user's own entries, of any year. */
export function InYourCellar({ wine }: { wine: Wine }): ReactElement | null {
  const { push } = useRouter();
  const entries = usePhoneState(selectEntries).filter((entry) =>
    wine.vintages.some(({ id }) => id === entry.wine.id),
  );
  if (entries.length === 0) return null;
  return (
    <Section title="In your cellar" flush>
      {entries.slice(0, MOST_SHOWN).map((entry) => (
        <LinkRow
          key={entry.id}
          icon="bottle-wine-outline"
          title={joinFacts(describeVintage(rowWine(entry.wine, entry)), describeBottles(entry))}
          detail={describeRating(entry) ?? "Add your rating and notes"}
          onPress={() => push(`/entries/${entry.id}`)}
        />
      ))}
    </Section>
  );
}
