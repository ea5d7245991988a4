import { StyleSheet } from "react-native";
import { COLORS, RADII, SIZES, SPACING } from "../../theme";

export default StyleSheet.create({
  panel: {
    flexGrow: 1,
    alignSelf: "center",
    justifyContent: "center",
    width: "100%",
    maxWidth: SIZES.maxTextWidth,
    gap: SPACING.gap,
    paddingVertical: SPACING.section,
  },
  badge: {
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    width: SIZES.shutter,
    height: SIZES.shutter,
    marginBottom: SPACING.inner,
    borderRadius: RADII.shutter,
    backgroundColor: COLORS.accentFill,
  },
  text: { textAlign: "center" },
  actions: { gap: SPACING.gap, marginTop: SPACING.margin },
});
