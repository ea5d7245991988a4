import { StyleSheet } from "react-native";
import { COLORS, RADII, SIZES, SPACING } from "../../theme";

export default StyleSheet.create({
  pill: {
    alignSelf: "center",
    maxWidth: "92%",
    marginTop: SPACING.inner,
    borderRadius: RADII.sheet,
    backgroundColor: COLORS.badge,
    overflow: "hidden",
  },
  content: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.gap,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.inner,
    paddingVertical: SPACING.tight,
    borderRadius: RADII.sheet,
  },
  text: { flexShrink: 1 },
});
