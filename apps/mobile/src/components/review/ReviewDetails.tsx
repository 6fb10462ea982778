import { describeReviewed } from "@wrs/rules/plain-words/shown";
import type { Wine } from "@wrs/schemas/wine";
import type { ReactElement } from "react";
import { Section } from "@/components/common/Section";
import { CriticWords } from "./CriticWords";
import { Pairings } from "./Pairings";
import { TasteProfile } from "./TasteProfile";

export function ReviewDetails({ wine }: { wine: Wine }): ReactElement {
  const review = wine.review ?? wine.otherVintageReview;
  // Whatever comes from another year's review is headed with that year.
  const which = review && !wine.review ? `: ${describeReviewed(review)}` : "";
  return (
    <>
      {review && (
        <>
          <TasteProfile title={`How it tastes${which}`} plain={review.plain} />
          <Section title={`The critic's own words${which}`}>
            <CriticWords review={review} />
          </Section>
        </>
      )}
      {wine.otherReviews.map((other, index) => (
        <Section key={other.id} title={index === 0 ? "Other reviews" : undefined}>
          <CriticWords review={other} />
        </Section>
      ))}
      <Pairings pairings={wine.pairings} />
    </>
  );
}
