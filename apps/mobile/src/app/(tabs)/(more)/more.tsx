import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { AccountCard } from "@/components/account/AccountCard";
import { LinkRow } from "@/components/common/LinkRow";
import { Page } from "@/components/common/Page";
import { Section } from "@/components/common/Section";
import { Tag } from "@/components/common/Tag";
import { useCurrentUser } from "@/hooks/use-account";
import { useUnreadAlerts } from "@/hooks/use-alerts";

export default function MoreTab(): ReactElement {
  const { push } = useRouter();
  const isEditor = useCurrentUser()?.role === "editor";
  const unread = useUnreadAlerts();
  return (
    <Page root title="More">
      <AccountCard />
      <Section title="Yours" flush>
        <LinkRow icon="cart-outline" title="Shopping lists" onPress={() => push("/lists")} />
        <LinkRow icon="heart-outline" title="Liked wines" onPress={() => push("/likes")} />
        <LinkRow
          icon="bell-outline"
          title="Alerts"
          trailing={unread > 0 && <Tag tone="primary">{`${unread} unread`}</Tag>}
          onPress={() => push("/alerts")}
        />
        <LinkRow icon="account-multiple-outline" title="Friends" onPress={() => push("/friends")} />
        <LinkRow icon="history" title="Recent scans" onPress={() => push("/recent-scans")} />
        <LinkRow icon="eye-outline" title="Recently viewed" onPress={() => push("/viewed")} />
      </Section>
      <Section title="Learn" flush>
        <LinkRow icon="storefront-outline" title="Retailer tips" onPress={() => push("/tips")} />
        <LinkRow icon="play-circle-outline" title="Videos" onPress={() => push("/videos")} />
      </Section>
      <Section title="App" flush>
        <LinkRow icon="plus-circle-outline" title="Submit a wine" onPress={() => push("/submit")} />
        {isEditor && (
          <LinkRow
            icon="clipboard-check-outline"
            title="Review Queue"
            onPress={() => push("/review-queue")}
          />
        )}
        <LinkRow icon="cog-outline" title="Settings" onPress={() => push("/settings")} />
      </Section>
    </Page>
  );
}
