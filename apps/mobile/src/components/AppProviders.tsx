import { QueryClientProvider } from "@tanstack/react-query";
import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";
import { useColorScheme, View } from "react-native";
import { PaperProvider } from "react-native-paper";
import { Provider } from "react-redux";
import { queryClient } from "@/lib/query-client";
import { store } from "@/store/store";
import { layout } from "@/styles/layout";
import { DARK, LIGHT } from "@/styles/theme";
import { PAPER_SETTINGS } from "./common/Glyph";
import { TapShield } from "./common/TapShield";
import { Toasts } from "./common/Toasts";

export function AppProviders({ children }: { children: ReactNode }): ReactElement {
  const theme = useColorScheme() === "dark" ? DARK : LIGHT;
  return (
    <View style={[layout.fill, { backgroundColor: theme.colors.background }]}>
      <Provider store={store}>
        <QueryClientProvider client={queryClient}>
          <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
            <StatusBar style="auto" />
            {children}
            <TapShield />
            <Toasts />
          </PaperProvider>
        </QueryClientProvider>
      </Provider>
    </View>
  );
}
