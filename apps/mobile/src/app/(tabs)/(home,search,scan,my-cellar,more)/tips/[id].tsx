import { tipsEndpoint } from "@wrs/schemas/content";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Loaded } from "@/components/common/Loaded";
import { Page } from "@/components/common/Page";
import { htmlPage } from "@/components/content/html-page";
import { useEndpoint } from "@/hooks/use-endpoint";
import { HtmlView } from "@/platform/html-view";
import { layout } from "@/styles/layout";
import { usePalette } from "@/styles/theme";

export default function RetailerTips(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useEndpoint(tipsEndpoint, { params: { id } });
  const palette = usePalette();
  return (
    <Page title={query.data?.name ?? "Retailer tips"} scrolls={false}>
      <Loaded query={query}>
        {({ name, html }) => (
          <View style={[layout.page, { padding: 0 }]}>
            <HtmlView title={`Buying tips for ${name}`} html={htmlPage(palette, html)} />
          </View>
        )}
      </Loaded>
    </Page>
  );
}
