import { StyleSheet } from "react-native";
import { COLORS, RADII, SIZES, SPACING } from "../../theme";

export default StyleSheet.create({
  toast: {
    position: "absolute",
    left: SPACING.section,
    right: SPACING.section,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    minHeight: SIZES.field,
    paddingHorizontal: SPACING.tight,
    borderRadius: RADII.control,
    backgroundColor: COLORS.toast,
    boxShadow: `0 4px 18px ${COLORS.scrim}`,
  },
  stacked: { flexDirection: "column", alignItems: "flex-start" },
  message: { flexShrink: 1, padding: SPACING.inner },
});
