import { describeVintage } from "@wrs/rules/catalogue/vintage";
import { friendsWithWineEndpoint } from "@wrs/schemas/friend";
import type { Wine } from "@wrs/schemas/wine";
import type { ReactElement } from "react";
import { Text } from "react-native-paper";
import { Section } from "@/components/common/Section";
import { useCurrentUser } from "@/hooks/use-account";
import { useEndpoint } from "@/hooks/use-endpoint";

export function FriendsWithWine({ wine }: { wine: Wine }): ReactElement | null {
  const { data } = useEndpoint(
    friendsWithWineEndpoint,
    { params: { id: wine.id } },
    { enabled: useCurrentUser() !== null },
  );
  if (!data?.items.length) return null;
  const lines = new Set(
    data.items.map((friend) => `@${friend.handle} · ${describeVintage(friend)}`),
  );
  return (
    <Section title="Friends who have this wine">
      {[...lines].map((line) => (
        <Text key={line}>{line}</Text>
      ))}
    </Section>
  );
}
