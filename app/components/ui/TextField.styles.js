import { StyleSheet } from "react-native";
import { BORDERS, COLORS, RADII, SIZES, SPACING } from "../../theme";

export default StyleSheet.create({
  container: { gap: SPACING.tight },
  field: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACING.inner,
    gap: SPACING.gap,
    borderRadius: RADII.control,
    borderWidth: BORDERS.thin,
    borderColor: COLORS.transparent,
    backgroundColor: COLORS.surface,
  },
  invalid: { borderColor: COLORS.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touchTarget,
    paddingVertical: SPACING.inner,
    paddingLeft: 0,
    paddingRight: SPACING.gap,
    color: COLORS.text,
  },
});
