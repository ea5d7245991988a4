import { StyleSheet } from "react-native";
import { COLORS, RADII, SIZES, SPACING } from "../../theme";

export default StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.gap,
    minHeight: SIZES.field,
    maxWidth: "100%",
    paddingHorizontal: SPACING.margin,
    paddingVertical: SPACING.gap,
    borderRadius: RADII.control,
  },
  primary: { backgroundColor: COLORS.accent },
  secondary: { backgroundColor: COLORS.surface },
  danger: { backgroundColor: COLORS.dangerFill },
  plain: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.inner },
  title: { flexShrink: 1, textAlign: "center" },
});
