import { StyleSheet } from "react-native";
import { COLORS, RADII, SIZES, SPACING } from "../../theme";

export default StyleSheet.create({
  top: {
    gap: SPACING.tight,
    paddingHorizontal: SPACING.margin,
    paddingVertical: SPACING.gap,
  },
  grabber: {
    alignSelf: "center",
    width: SIZES.badge,
    height: SPACING.tight,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.faint,
  },
  body: { flexShrink: 1 },
  content: { paddingHorizontal: SPACING.margin },
  children: { gap: SPACING.gap, paddingBottom: SPACING.gap },
  footer: { gap: SPACING.gap, paddingTop: SPACING.tight },
  bottom: { paddingHorizontal: SPACING.margin, paddingBottom: SPACING.margin },
});
