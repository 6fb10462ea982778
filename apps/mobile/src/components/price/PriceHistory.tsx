import type { Price, PricePoint, PriceVerdict } from "@wrs/schemas/price";
import type { ReactElement } from "react";
import { Section } from "@/components/common/Section";
import { useCurrentPrice } from "@/hooks/use-current-price";
import { PriceChart } from "./PriceChart";
import { PriceFinding } from "./PriceFinding";

interface Props {
  price: Price;
  points: PricePoint[];
  verdict: PriceVerdict | null;
}

export function PriceHistory({ price, points, verdict }: Props): ReactElement | null {
  const { shownCents } = useCurrentPrice(price);
  // With no network, a sale can start or end after the verdict was given.
  const standing = verdict?.cents === shownCents ? verdict : null;
  const moved = points.some(({ cents }) => cents !== points[0]?.cents);
  if (!standing && !moved) return null;
  return (
    <Section title={standing ? "Is this a good price?" : "Price history"}>
      {standing && <PriceFinding kind={standing.kind}>{standing.text}</PriceFinding>}
      {moved && <PriceChart points={points} />}
    </Section>
  );
}
