import { Tabs } from "expo-router";
import type { ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Glyph, type GlyphName } from "@/components/common/Glyph";
import { Welcome } from "@/components/onboarding/Welcome";
import { useUnreadAlerts } from "@/hooks/use-alerts";
import { useFreshScreens } from "@/hooks/use-fresh-screens";
import { usePhoneState } from "@/store/store";
import { FONT } from "@/styles/fonts";
import { usePalette } from "@/styles/theme";

export const unstable_settings = { anchor: "(home)" };

const TAB_BAR_HEIGHT = 58;
const TABS: { name: string; title: string; icon: GlyphName; activeIcon: GlyphName }[] = [
  { name: "(home)", title: "Home", icon: "home-outline", activeIcon: "home" },
  { name: "(search)", title: "Search", icon: "magnify", activeIcon: "magnify" },
  { name: "(scan)", title: "Scan", icon: "barcode-scan", activeIcon: "barcode-scan" },
  { name: "(my-cellar)", title: "Cellar", icon: "bottle-wine-outline", activeIcon: "bottle-wine" },
  {
    name: "(more)",
    title: "More",
    icon: "dots-horizontal-circle-outline",
    activeIcon: "dots-horizontal-circle",
  },
];

export default function FiveTabs(): ReactElement {
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  const unread = useUnreadAlerts();
  useFreshScreens();
  // Shown in place, so that a link opened before onboarding still leads to its wine.
  if (!usePhoneState((state) => state.preferences.onboarded)) return <Welcome />;
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: palette.primary,
        tabBarInactiveTintColor: palette.onSurfaceVariant,
        tabBarLabelStyle: {
          fontFamily: FONT.strong,
          fontWeight: "400",
          fontSize: 11,
          lineHeight: 16,
        },
        tabBarBadgeStyle: {
          end: -10,
          fontFamily: FONT.strong,
          fontSize: 11,
          color: palette.onPrimary,
          backgroundColor: palette.primary,
        },
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + bottom,
          backgroundColor: palette.surface,
          borderColor: palette.outlineVariant,
        },
      }}
    >
      {TABS.map(({ name, title, icon, activeIcon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            // The Scan tab always opens on the camera. The last wine is in Recent scans.
            popToTopOnBlur: name === "(scan)",
            tabBarBadge: name === "(more)" && unread > 0 ? unread : undefined,
            tabBarIcon: ({ color, focused }) => (
              <Glyph name={focused ? activeIcon : icon} size={24} color={color} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
