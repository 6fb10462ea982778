import { describeVintage } from "@wrs/rules/catalogue/vintage";
import type { Wine } from "@wrs/schemas/wine";
import { useRef, type ReactElement } from "react";
import { useWindowDimensions, type ScrollView } from "react-native";
import { Choices } from "@/components/common/Choices";
import { Sideways } from "@/components/common/Sideways";

interface Props {
  vintages: Wine["vintages"];
  chosenId: string;
  onChoose: (id: string) => void;
}

/** The family's years on one line, however many there are, each with its own score. */
export function VintageSwitch({ vintages, chosenId, onChoose }: Props): ReactElement | null {
  const strip = useRef<ScrollView>(null);
  const screen = useWindowDimensions();
  if (vintages.length < 2) return null;
  const options = vintages.map((year) => ({
    value: year.id,
    label: describeVintage(year) + (year.score === null ? "" : ` · ${year.score}/100`),
  }));
  const along = (vintages.findIndex(({ id }) => id === chosenId) + 0.5) / vintages.length;
  const centreChosen = (width: number): void =>
    strip.current?.scrollTo({ x: Math.max(0, width * along - screen.width / 2), animated: false });
  return (
    <Sideways ref={strip} onContentSizeChange={centreChosen}>
      <Choices label="Year" options={options} value={chosenId} onChange={onChoose} />
    </Sideways>
  );
}
