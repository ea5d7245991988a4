import { StyleSheet } from "react-native";
import { COLORS, RADII, SPACING } from "../../theme";

export default StyleSheet.create({
  tile: {
    gap: SPACING.gap,
    padding: SPACING.gap,
    borderRadius: RADII.card,
    backgroundColor: COLORS.surface,
  },
  summary: { gap: SPACING.gap },
  inlineSummary: { flexDirection: "row", alignItems: "center" },
  text: { flexShrink: 1 },
  button: { position: "absolute", inset: 0, borderRadius: RADII.card },
  pressed: { backgroundColor: COLORS.scrim },
});
