import { QueryClientProvider } from "@tanstack/react-query";
import { StatusBar } from "expo-status-bar";
import type { ComponentProps, ReactElement, ReactNode } from "react";
import { useColorScheme, View } from "react-native";
import { PaperProvider } from "react-native-paper";
import { Provider } from "react-redux";
import { queryClient } from "@/lib/query-client";
import { store } from "@/store/store";
import { layout } from "@/styles/layout";
import { DARK, LIGHT } from "@/styles/theme";
import { Glyph, type GlyphName } from "./common/Glyph";
import { Toasts } from "./common/Toasts";

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>["settings"] = {
  icon: ({ name, size, color }) => <Glyph name={name as GlyphName} size={size} color={color} />,
};

export function AppProviders({ children }: { children: ReactNode }): ReactElement {
  const theme = useColorScheme() === "dark" ? DARK : LIGHT;
  return (
    <View style={[layout.fill, { backgroundColor: theme.colors.background }]}>
      <Provider store={store}>
        <QueryClientProvider client={queryClient}>
          <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
            <StatusBar style="auto" />
            {children}
            <Toasts />
          </PaperProvider>
        </QueryClientProvider>
      </Provider>
    </View>
  );
}
