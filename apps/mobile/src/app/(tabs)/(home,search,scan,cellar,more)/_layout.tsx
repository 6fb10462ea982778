import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { usePalette } from "@/styles/theme";

export const unstable_settings = {
  anchor: "index",
  search: { anchor: "search" },
  scan: { anchor: "scan" },
  cellar: { anchor: "cellar" },
  more: { anchor: "more" },
};

/** Each tab has its own stack of the same detail screens, so the tab bar stays. */
export default function TabStack(): ReactElement {
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        contentStyle: { backgroundColor: usePalette().background },
      }}
    />
  );
}
