import { StyleSheet } from "react-native";
import { COLORS, FONTS, RADII, SIZES, SPACING } from "../../theme";

export default StyleSheet.create({
  tile: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    gap: SPACING.gap,
    minHeight: SIZES.field,
    padding: SPACING.inner,
    borderRadius: RADII.card,
    backgroundColor: COLORS.surface,
  },
  title: { flexGrow: 1 },
  badge: {
    paddingHorizontal: SPACING.gap,
    paddingVertical: SPACING.hairline,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.accent,
  },
  badgeText: { fontFamily: FONTS.bold },
});
