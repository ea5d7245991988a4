import { StyleSheet } from "react-native";
import { COLORS, RADII, SPACING } from "../../theme";

export default StyleSheet.create({
  pager: { flex: 1, overflow: "hidden" },
  track: { flex: 1, pointerEvents: "none" },
  zoomButton: {
    position: "absolute",
    right: SPACING.gap,
    bottom: SPACING.gap,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.badge,
  },
});
