import { StyleSheet } from "react-native";
import { SIZES, SPACING } from "../theme";

const DOCK_HEIGHT = SIZES.shutter + 2 * SPACING.margin;

export default StyleSheet.create({
  body: { flex: 1 },
  content: { paddingHorizontal: SPACING.margin },
  contentUnderButton: {
    paddingHorizontal: SPACING.margin,
    paddingBottom: DOCK_HEIGHT,
  },
  row: { flexDirection: "row", gap: SPACING.gap, paddingBottom: SPACING.gap },
  fade: {
    position: "absolute",
    bottom: 0,
    width: "100%",
    height: DOCK_HEIGHT,
    pointerEvents: "none",
  },
  dockedButton: { alignSelf: "center", marginVertical: SPACING.gap },
  floatingButton: {
    position: "absolute",
    bottom: SPACING.margin,
    alignSelf: "center",
  },
});
