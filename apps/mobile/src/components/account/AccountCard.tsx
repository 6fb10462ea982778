import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { Text } from "react-native-paper";
import { LinkRow } from "@/components/common/LinkRow";
import { Muted } from "@/components/common/Muted";
import { Section } from "@/components/common/Section";
import { useCurrentUser } from "@/hooks/use-account";
import { SignInButton } from "./SignInButton";

export function AccountCard(): ReactElement {
  const user = useCurrentUser();
  const { push } = useRouter();
  return user ? (
    <Section flush>
      <LinkRow
        icon="account-circle-outline"
        title={`@${user.handle}`}
        detail={user.email}
        onPress={() => push("/settings")}
      />
    </Section>
  ) : (
    <Section>
      <Text variant="titleMedium">You’re browsing as a guest</Text>
      <Muted>An account keeps your cellar, lists and alerts on every device.</Muted>
      <SignInButton />
    </Section>
  );
}
