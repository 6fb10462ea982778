import { searchEndpoint, type SearchSort } from "@wrs/schemas/search";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useDebounce } from "use-debounce";
import { Muted } from "@/components/common/Muted";
import { PagedList } from "@/components/common/PagedList";
import { SearchField } from "@/components/common/SearchField";
import { WineRow } from "@/components/wine/WineRow";
import { usePagedEndpoint } from "@/hooks/use-endpoint";
import { useProvince } from "@/hooks/use-province";
import { layout } from "@/styles/layout";
import { SPACE } from "@/styles/tokens";
import { describeNarrowing, type Narrowing } from "./narrowing";
import { NothingFound } from "./NothingFound";
import { SearchFilters } from "./SearchFilters";
import { SearchOrder } from "./SearchOrder";

const TYPING_PAUSE_MS = 250;

export function WineSearch({
  startText,
  startOnSale,
}: {
  startText: string;
  startOnSale: boolean;
}): ReactElement {
  const [text, setText] = useState(startText);
  const [chosenSort, setSort] = useState<SearchSort>("match");
  const [narrowing, setNarrowing] = useState<Narrowing>(startOnSale ? { onSale: true } : {});
  const [{ band, ...filters }] = useDebounce(narrowing, TYPING_PAUSE_MS);
  const [q] = useDebounce(text.trim(), TYPING_PAUSE_MS);
  const sort = chosenSort === "match" && !q ? "score" : chosenSort;
  const query = { q, province: useProvince(), sort, ...filters, ...band };
  const results = usePagedEndpoint(searchEndpoint, { query });
  const inUse = describeNarrowing(narrowing).join(" · ");

  const empty = (
    <NothingFound page={results.data?.pages[0]} narrowing={narrowing} onNarrow={setNarrowing} />
  );
  return (
    <>
      <View style={[layout.page, styles.controls]}>
        <SearchField
          label="Search wines"
          placeholder="Name, region or product number"
          value={text}
          onChange={setText}
        />
        <View style={layout.wrap}>
          <SearchFilters value={narrowing} onChange={setNarrowing} />
          <SearchOrder value={sort} hasWords={q !== ""} onChange={setSort} />
        </View>
        {inUse !== "" && <Muted>{inUse}</Muted>}
      </View>
      {/* A new search starts at the top. */}
      <PagedList key={JSON.stringify(query)} query={results} empty={empty}>
        {(wine) => <WineRow wine={wine} />}
      </PagedList>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { flexGrow: 0, paddingTop: SPACE.xs, paddingBottom: SPACE.xs },
});
