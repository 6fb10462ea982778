import { useRouter } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { Section } from "@/components/common/Section";
import { ScannedWineRow } from "@/components/scanner/ScannedWineRow";
import { useWine } from "@/hooks/use-wine";

interface Props {
  title: string;
  id: string;
  gtin?: string;
  /** The way to take the choice back. */
  children: ReactNode;
}

export function ChosenWine({ title, id, gtin, children }: Props): ReactElement {
  const router = useRouter();
  const { data: wine, priceKnown } = useWine(id, gtin);
  return (
    <Section title={title} flush>
      {wine && (
        <ScannedWineRow
          wine={wine}
          priceKnown={priceKnown}
          onPress={() => router.push({ pathname: "/wines/[id]", params: { id, gtin } })}
        />
      )}
      {children}
    </Section>
  );
}
