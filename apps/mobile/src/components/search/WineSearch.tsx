import { searchEndpoint, type SearchSort } from "@wrs/schemas/search";
import { useRouter } from "expo-router";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useDebounce } from "use-debounce";
import { ActionButton } from "@/components/common/ActionButton";
import { Muted } from "@/components/common/Muted";
import { Notice } from "@/components/common/Notice";
import { PagedList } from "@/components/common/PagedList";
import { SearchField } from "@/components/common/SearchField";
import { WineRow } from "@/components/wine/WineRow";
import { usePagedEndpoint } from "@/hooks/use-endpoint";
import { useProvince } from "@/hooks/use-province";
import { layout } from "@/styles/layout";
import { SPACE } from "@/styles/tokens";
import { describeNarrowing, type Narrowing } from "./narrowing";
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
  const router = useRouter();
  const [text, setText] = useState(startText);
  const [sort, setSort] = useState<SearchSort>("score");
  const [narrowing, setNarrowing] = useState<Narrowing>(startOnSale ? { onSale: true } : {});
  const [{ band, ...filters }] = useDebounce(narrowing, TYPING_PAUSE_MS);
  const [q] = useDebounce(text.trim(), TYPING_PAUSE_MS);
  const query = { q, province: useProvince(), sort, ...filters, ...band };
  const results = usePagedEndpoint(searchEndpoint, { query });
  const inUse = describeNarrowing(narrowing).join(" · ");

  const empty = inUse ? (
    <Notice icon="filter-off-outline" title="No wines match" message="Try fewer filters.">
      <ActionButton mode="outlined" onPress={() => setNarrowing({})}>
        Clear filters
      </ActionButton>
    </Notice>
  ) : (
    <Notice icon="magnify" title="No wines found" message="Check the spelling, or try fewer words.">
      <ActionButton mode="outlined" onPress={() => router.push("/submit")}>
        Submit a wine
      </ActionButton>
    </Notice>
  );
  return (
    <>
      <View style={[layout.page, styles.controls]}>
        <SearchField
          label="Search wines"
          placeholder="Name, region or barcode"
          value={text}
          onChange={setText}
        />
        <View style={layout.wrap}>
          <SearchFilters value={narrowing} onChange={setNarrowing} />
          <SearchOrder value={sort} onChange={setSort} />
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
