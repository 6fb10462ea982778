import { MAX_SEARCH_LENGTH, searchEndpoint } from "@wrs/schemas/search";
import type { WineSummary } from "@wrs/schemas/wine";
import type { ReactElement } from "react";
import { useDebounce } from "use-debounce";
import { Section } from "@/components/common/Section";
import { WineRow } from "@/components/wine/WineRow";
import { useEndpoint } from "@/hooks/use-endpoint";
import { useProvince } from "@/hooks/use-province";

const MAX_MATCHES = 5;

interface Props {
  title: string;
  words: string[];
  onChoose: (wine: WineSummary) => void;
}

/** Listed wines with a name like the one being typed. */
export function WineMatches({ title, words, onChoose }: Props): ReactElement | null {
  const [q] = useDebounce(words.join(" ").trim().slice(0, MAX_SEARCH_LENGTH), 300);
  const enabled = q.length >= 3;
  const { data } = useEndpoint(
    searchEndpoint,
    { query: { q, province: useProvince(), sort: "match" } },
    { enabled, placeholderData: (last) => last },
  );
  if (!enabled || !data?.items.length) return null;
  return (
    <Section title={title} flush>
      {data.items.slice(0, MAX_MATCHES).map((wine) => (
        <WineRow key={wine.id} wine={wine} onPress={() => onChoose(wine)} />
      ))}
    </Section>
  );
}
