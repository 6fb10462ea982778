import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { configure, render } from "@testing-library/react-native";
import { PaperProvider } from "react-native-paper";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider } from "react-redux";
import { PAPER_SETTINGS } from "@/components/common/Glyph";
import { store } from "@/store/store";
import { LIGHT } from "@/styles/theme";

// The default of one second is too little on a busy machine.
configure({ asyncUtilTimeout: 30_000 });

const PHONE = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, left: 0, right: 0, bottom: 34 },
};

export function renderInApp(element) {
  const queries = new QueryClient({
    defaultOptions: { queries: { retry: false, gcTime: Infinity } },
  });
  const wrapper = ({ children }) => (
    <SafeAreaProvider initialMetrics={PHONE}>
      <Provider store={store}>
        <QueryClientProvider client={queries}>
          <PaperProvider theme={LIGHT} settings={PAPER_SETTINGS}>
            {children}
          </PaperProvider>
        </QueryClientProvider>
      </Provider>
    </SafeAreaProvider>
  );
  return render(element, { wrapper });
}
