import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { ActionButton } from "@/components/common/ActionButton";
import { Section } from "@/components/common/Section";
import { ScannedWineRow } from "@/components/scanner/ScannedWineRow";
import { useWine } from "@/hooks/use-wine";

export function ChosenWine({ id, onClear }: { id: string; onClear: () => void }): ReactElement {
  const router = useRouter();
  const { data: wine, priceKnown } = useWine(id);
  return (
    <Section title="Your bottle. Tap it to read about it." flush>
      {wine && (
        <ScannedWineRow
          wine={wine}
          priceKnown={priceKnown}
          onPress={() => router.push(`/wines/${id}`)}
        />
      )}
      <ActionButton mode="text" onPress={onClear}>
        It's a different wine
      </ActionButton>
    </Section>
  );
}
