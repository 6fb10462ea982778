import type { Wine } from "@wrs/schemas/wine";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Muted } from "@/components/common/Muted";
import { Section } from "@/components/common/Section";
import { layout } from "@/styles/layout";
import { SPACE } from "@/styles/tokens";
import { NotThisWine } from "./NotThisWine";
import { SimilarWine } from "./SimilarWine";

/** For a joined review, the critic's name for the wine. Where there is no review, a similar wine's. */
export function ReviewLikeness({ wine }: { wine: Wine }): ReactElement | null {
  const { id, reviewedAs, similarReview } = wine;
  const review = wine.review ?? wine.otherVintageReview;
  if (similarReview) {
    return (
      <Section title="A similar wine has a review">
        <SimilarWine wineId={id} similar={similarReview}>
          <Muted>
            {similarReview.reviewer} gave that wine {similarReview.score} points. It may not be the
            same as yours.
          </Muted>
        </SimilarWine>
      </Section>
    );
  }
  if (!review || !reviewedAs) return null;
  return (
    <View style={[layout.row, styles.joined]}>
      <Muted variant="bodySmall" style={layout.fill}>
        Reviewed as “{reviewedAs}”
      </Muted>
      <NotThisWine
        wineId={id}
        name={reviewedAs}
        mismatch={{ about: "review", reviewId: review.id }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ joined: { paddingHorizontal: SPACE.lg } });
