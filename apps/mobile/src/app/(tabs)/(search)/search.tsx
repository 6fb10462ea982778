import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { Page } from "@/components/common/Page";
import { WineSearch } from "@/components/search/WineSearch";

export default function SearchTab(): ReactElement {
  // `visit` differs each time that Home asks, so that asking for the same search again starts it afresh.
  const {
    q = "",
    onSale,
    visit,
  } = useLocalSearchParams<Partial<Record<"q" | "onSale" | "visit", string>>>();
  return (
    <Page root title="Search" scrolls={false}>
      <WineSearch
        key={[q, onSale, visit].join()}
        startText={String(q)}
        startOnSale={onSale === "true"}
      />
    </Page>
  );
}
