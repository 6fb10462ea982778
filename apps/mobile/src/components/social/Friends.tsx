import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Choices } from "@/components/common/Choices";
import { layout } from "@/styles/layout";
import { FriendFeed } from "./FriendFeed";
import { People } from "./People";

const VIEWS = [
  { value: "feed", label: "Feed" },
  { value: "people", label: "People" },
];

export function Friends(): ReactElement {
  const [view, setView] = useState("feed");
  return (
    <>
      <View style={[layout.page, styles.bar]}>
        <Choices label="Show" options={VIEWS} value={view} onChange={setView} />
      </View>
      {view === "feed" ? <FriendFeed /> : <People />}
    </>
  );
}

const styles = StyleSheet.create({ bar: { flexGrow: 0, paddingVertical: 0 } });
