import { StyleSheet } from "react-native";
import { COLORS, RADII, SIZES, SPACING } from "../../theme";

export default StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: SPACING.margin + SPACING.section,
    paddingTop: SPACING.gap,
    paddingBottom: SIZES.badge,
  },
  sideControl: {
    alignItems: "center",
    justifyContent: "center",
    width: SIZES.row,
    height: SIZES.row,
    borderRadius: RADII.control,
    backgroundColor: COLORS.surface,
    overflow: "hidden",
  },
  thumbnail: { position: "absolute", inset: 0 },
});
