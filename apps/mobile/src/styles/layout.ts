import { StyleSheet } from "react-native";
import { CARD_SHADOW, MAX_CONTENT_WIDTH, RADIUS, SPACE, TOUCH_TARGET } from "./tokens";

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
  card: { borderRadius: RADIUS.card, boxShadow: CARD_SHADOW, overflow: "hidden" },
  centredText: { textAlign: "center" },
  touchable: { minHeight: TOUCH_TARGET },
});
