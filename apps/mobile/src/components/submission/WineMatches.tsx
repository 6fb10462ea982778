import type { WineSummary } from "@wrs/schemas/wine";
import type { ReactElement } from "react";
import { Section } from "@/components/common/Section";
import { WineRow } from "@/components/wine/WineRow";
import { useWineMatches } from "@/hooks/use-wine-matches";

interface Props {
  title: string;
  words: string[];
  onChoose: (wine: WineSummary) => void;
}

export function WineMatches({ title, words, onChoose }: Props): ReactElement | null {
  const { wines } = useWineMatches(words.join(" "));
  if (!wines?.length) return null;
  return (
    <Section title={title} flush>
      {wines.map((wine) => (
        <WineRow key={wine.id} wine={wine} onPress={() => onChoose(wine)} />
      ))}
    </Section>
  );
}
