import { StyleSheet } from "react-native";
import { MAX_CONTENT_WIDTH, SPACE, TOUCH_TARGET } from "./tokens";

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
  wrap: { flexDirection: "row", alignItems: "center", flexWrap: "wrap", gap: SPACE.sm },
  stack: { gap: SPACE.sm },
  /** The content of a screen's scroll view or list. */
  page: {
    flexGrow: 1,
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: "center",
    padding: SPACE.lg,
    gap: SPACE.md,
  },
  centredText: { textAlign: "center" },
  touchable: { minHeight: TOUCH_TARGET },
});
