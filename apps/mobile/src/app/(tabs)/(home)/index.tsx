import { homeEndpoint } from "@wrs/schemas/content";
import { useRouter } from "expo-router";
import { useState, type ReactElement } from "react";
import { Loaded } from "@/components/common/Loaded";
import { Page } from "@/components/common/Page";
import { SearchField } from "@/components/common/SearchField";
import { Highlights } from "@/components/home/Highlights";
import { ScanHero } from "@/components/home/ScanHero";
import { ProvinceSwitch } from "@/components/price/ProvinceSwitch";
import { useEndpoint } from "@/hooks/use-endpoint";
import { useProvince } from "@/hooks/use-province";

export default function HomeTab(): ReactElement {
  const router = useRouter();
  const [text, setText] = useState("");
  const query = useEndpoint(homeEndpoint, { query: { province: useProvince() } });
  const search = (q: string, onSale = false): void => {
    router.navigate({
      pathname: "/search",
      params: { q, onSale: String(onSale), visit: Date.now() },
    });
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
