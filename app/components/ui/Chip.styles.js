import { StyleSheet } from "react-native";
import { BORDERS, COLORS, RADII, SIZES, SPACING } from "../../theme";

export default StyleSheet.create({
  target: {
    justifyContent: "center",
    maxWidth: "100%",
    paddingVertical: SPACING.hairline,
  },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.gap,
    minHeight: SIZES.badge,
    paddingHorizontal: SPACING.inner,
    paddingVertical: SPACING.tight,
    borderRadius: RADII.sheet,
    borderWidth: BORDERS.thin,
    borderColor: COLORS.border,
  },
  active: { borderColor: COLORS.accent, backgroundColor: COLORS.accentFill },
  title: { flexShrink: 1 },
});
