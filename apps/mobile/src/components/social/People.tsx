import {
  friendFeedEndpoint,
  friendsWithWineEndpoint,
  peopleEndpoint,
  setFollowingEndpoint,
} from "@wrs/schemas/friend";
import { useState, type ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useDebounce } from "use-debounce";
import { ActionButton } from "@/components/common/ActionButton";
import { Loaded } from "@/components/common/Loaded";
import { Muted } from "@/components/common/Muted";
import { SearchField } from "@/components/common/SearchField";
import { Section } from "@/components/common/Section";
import { useEndpoint, useEndpointAction } from "@/hooks/use-endpoint";
import { layout } from "@/styles/layout";

export function People(): ReactElement {
  const [text, setText] = useState("");
  const [handle] = useDebounce(text.trim(), 250);
  const query = useEndpoint(peopleEndpoint, { query: { handle } });
  const change = useEndpointAction(setFollowingEndpoint, {
    refreshes: [peopleEndpoint, friendFeedEndpoint, friendsWithWineEndpoint],
  });
  return (
    <ScrollView contentContainerStyle={layout.page} keyboardShouldPersistTaps="handled">
      <SearchField label="Search by handle" value={text} onChange={setText} />
      <Loaded query={query}>
        {({ items }) => (
          <Section title={handle ? "Matches" : "Following"}>
            {items.length === 0 && (
              <Muted>
                {handle ? "Nobody has that handle." : "Nobody yet. Search for a friend's handle."}
              </Muted>
            )}
            {items.map(({ id, handle, following }) => (
              <View key={id} style={layout.row}>
                <Text variant="titleSmall" style={[layout.fill, styles.handle]}>
                  @{handle}
                </Text>
                <ActionButton
                  mode={following ? "outlined" : "contained"}
                  onPress={() => change.mutate({ params: { id }, body: { following: !following } })}
                >
                  {following ? "Unfollow" : "Follow"}
                </ActionButton>
              </View>
            ))}
          </Section>
        )}
      </Loaded>
    </ScrollView>
  );
}

// A handle is one long word, and a browser lets that push its neighbours aside unless it may shrink.
const styles = StyleSheet.create({ handle: { minWidth: 0 } });
