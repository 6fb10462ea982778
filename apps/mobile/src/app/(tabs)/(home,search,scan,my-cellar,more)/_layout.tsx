import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { usePalette } from "@/styles/theme";

export { ScreenFault as ErrorBoundary } from "@/components/common/ScreenFault";

export const unstable_settings = {
  anchor: "index",
  search: { anchor: "search" },
  scan: { anchor: "scan" },
  "my-cellar": { anchor: "cellar" },
  more: { anchor: "more" },
};

/**
 * Each tab has its own stack of the same detail screens, so the tab bar stays. A direct link opens
 * in the group whose name sorts first, which must stay Home's.
 */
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
