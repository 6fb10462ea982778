import { homeEndpoint } from "@wrs/schemas/content";
import { useIsFocused, useNavigation } from "expo-router";
import { useState, type ReactElement } from "react";
import { Loaded } from "@/components/common/Loaded";
import { Page } from "@/components/common/Page";
import { SearchField } from "@/components/common/SearchField";
import { Highlights } from "@/components/home/Highlights";
import { ScanHero } from "@/components/home/ScanHero";
import { ProvinceSwitch } from "@/components/price/ProvinceSwitch";
import { useEndpoint } from "@/hooks/use-endpoint";
import { useProvince } from "@/hooks/use-province";

const REFRESH_MS = 5 * 60_000;

export default function HomeTab(): ReactElement {
  const navigation = useNavigation<{ navigate: (tab: string, where: object) => void }>();
  const [text, setText] = useState("");
  // Home is never closed, so it asks again each time it shows, and now and then while it does.
  const query = useEndpoint(
    homeEndpoint,
    { query: { province: useProvince() } },
    { enabled: useIsFocused(), staleTime: 0, refetchInterval: REFRESH_MS },
  );
  const search = (q: string, onSale = false): void => {
    const params = { q, onSale: String(onSale), visit: String(Date.now()) };
    // `pop` closes whatever was open in that tab, where a link would add to it.
    navigation.navigate("(search)", { screen: "search", params, pop: true });
    setText("");
  };
  return (
    <Page root title="Home" actions={<ProvinceSwitch />} onRefresh={query.refetch}>
      <ScanHero />
      <SearchField
        label="Find a wine"
        placeholder="Or search by name"
        value={text}
        onChange={setText}
        onSubmit={() => search(text)}
      />
      <Loaded query={query}>
        {(home) => <Highlights home={home} onSeeSales={() => search("", true)} />}
      </Loaded>
    </Page>
  );
}
