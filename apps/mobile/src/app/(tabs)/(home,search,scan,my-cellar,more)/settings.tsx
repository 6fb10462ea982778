import { PROVINCE_FACTS } from "@wrs/rules/provinces";
import { openBrowserAsync } from "expo-web-browser";
import { useState, type ReactElement } from "react";
import { AccountCard } from "@/components/account/AccountCard";
import { AccountSettings } from "@/components/account/AccountSettings";
import { NotificationSettings } from "@/components/account/NotificationSettings";
import { LinkRow } from "@/components/common/LinkRow";
import { Page } from "@/components/common/Page";
import { Section } from "@/components/common/Section";
import { ProvinceSheet } from "@/components/price/ProvinceSheet";
import { ShelfSettings } from "@/components/scanner/ShelfSettings";
import { useProvince } from "@/hooks/use-province";
import { backendLink } from "@/lib/backend-link";
import { usePhoneState } from "@/store/store";

export default function Settings(): ReactElement {
  const province = useProvince();
  const { user, expired } = usePhoneState((state) => state.account);
  const [choosing, setChoosing] = useState(false);
  return (
    <Page title="Settings">
      {(!user || expired) && <AccountCard />}
      <Section title="Prices and stock" flush>
        <LinkRow
          icon="map-marker-outline"
          title="Province"
          detail={PROVINCE_FACTS[province].name}
          onPress={() => setChoosing(true)}
        />
      </Section>
      <ShelfSettings />
      {user && <NotificationSettings user={user} />}
      {user && <AccountSettings user={user} />}
      <Section title="About" flush>
        <LinkRow
          icon="shield-lock-outline"
          title="Privacy"
          detail="What leaves your phone"
          onPress={() => void openBrowserAsync(backendLink("/privacy"))}
        />
      </Section>
      <ProvinceSheet open={choosing} onClose={() => setChoosing(false)} />
    </Page>
  );
}
