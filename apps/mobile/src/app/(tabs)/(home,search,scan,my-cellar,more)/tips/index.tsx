import { PROVINCE_FACTS } from "@wrs/rules/provinces";
import { tipsIndexEndpoint } from "@wrs/schemas/content";
import { PROVINCES } from "@wrs/schemas/province";
import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { LinkRow } from "@/components/common/LinkRow";
import { Loaded } from "@/components/common/Loaded";
import { Page } from "@/components/common/Page";
import { Section } from "@/components/common/Section";
import { useEndpoint } from "@/hooks/use-endpoint";
import { useProvince } from "@/hooks/use-province";

export default function RetailersWithTips(): ReactElement {
  const router = useRouter();
  const provinces = [...new Set([useProvince(), ...PROVINCES])];
  return (
    <Page title="Retailer tips">
      <Loaded query={useEndpoint(tipsIndexEndpoint, {})}>
        {({ retailers }) =>
          provinces.map((province) => {
            const local = retailers.filter((retailer) => retailer.province === province);
            if (local.length === 0) return null;
            return (
              <Section key={province} title={PROVINCE_FACTS[province].name} flush>
                {local.map(({ id, name, board }) => (
                  <LinkRow
                    key={id}
                    icon={board ? "bank-outline" : "storefront-outline"}
                    title={name}
                    detail={board ? "Government stores" : "Private retailer"}
                    onPress={() => router.push(`/tips/${id}`)}
                  />
                ))}
              </Section>
            );
          })
        }
      </Loaded>
    </Page>
  );
}
