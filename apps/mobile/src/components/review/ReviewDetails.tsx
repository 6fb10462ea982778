import { formatDay } from "@wrs/rules/days";
import { describeReviewed, scoreWritten } from "@wrs/rules/plain-words/shown";
import type { Review } from "@wrs/schemas/review";
import type { Wine } from "@wrs/schemas/wine";
import { useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { Muted } from "@/components/common/Muted";
import { Section } from "@/components/common/Section";
import { ScoreCircle } from "@/components/wine/ScoreCircle";
import { layout } from "@/styles/layout";
import { OwnWords } from "./OwnWords";
import { Pairings } from "./Pairings";
import { TasteProfile } from "./TasteProfile";

function Byline({ review, borrowed }: { review: Review; borrowed: boolean }): ReactElement {
  const day = review.publishedAt && formatDay(review.publishedAt);
  return (
    <View style={layout.row}>
      <ScoreCircle score={review.score} written={scoreWritten(review)} borrowed={borrowed} />
      <View style={layout.fill}>
        <Text variant="titleSmall">{review.reviewer}</Text>
        <Muted>{(review.monthOnly ? day?.replace(" 1,", "") : day) ?? "Date not given"}</Muted>
      </View>
    </View>
  );
}

/** The taste, and the words that it was read from. */
function Tasting({ wine }: { wine: Wine }): ReactElement | null {
  const [chosen, choose] = useState<string | null>(null);
  const review = wine.review ?? wine.otherVintageReview;
  const source = review ?? wine.retailerNote;
  if (!source) return null;
  // Whatever comes from another year's review is headed with that year.
  const which = review && !wine.review ? `: ${describeReviewed(review)}` : "";
  const writer = review ? "The critic" : "The store";
  return (
    <>
      <TasteProfile
        title={`How it tastes${which}`}
        writer={writer}
        text={source.text}
        plain={source.plain}
        sweetness={wine.retailerSweetness}
        ofThisYear={Boolean(wine.review)}
        chosen={chosen}
        onChoose={(key) => choose(key === chosen ? null : key)}
      />
      {/* The shelf for scanning offline leaves these out. */}
      {source.text !== "" && (
        <Section title={`${writer}'s own words${which}`}>
          {review ? (
            <Byline review={review} borrowed={!wine.review} />
          ) : (
            <Text variant="titleSmall">{wine.retailerNote?.retailer}</Text>
          )}
          <OwnWords
            text={source.text}
            terms={source.terms}
            highlights={chosen ? source.plain.proof?.[chosen] : undefined}
          />
        </Section>
      )}
    </>
  );
}

/** `children` go between the reviews and the pairings. */
export function ReviewDetails({
  wine,
  children,
}: {
  wine: Wine;
  children?: ReactNode;
}): ReactElement {
  return (
    <>
      <Tasting key={wine.id} wine={wine} />
      {wine.otherReviews.map((other, index) => (
        <Section key={other.id} title={index === 0 ? "Other reviews" : undefined}>
          <Byline review={other} borrowed={!wine.review} />
          <OwnWords text={other.text} terms={other.terms} />
        </Section>
      ))}
      {children}
      <Pairings pairings={wine.pairings} />
    </>
  );
}
