import { StyleSheet } from "react-native";
import { COLORS, RADII, SIZES, SPACING } from "../../theme";

export default StyleSheet.create({
  track: {
    width: SIZES.field,
    padding: SPACING.hairline,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.faint,
  },
  trackOn: { alignItems: "flex-end", backgroundColor: COLORS.accent },
  thumb: {
    width: SIZES.icon,
    height: SIZES.icon,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.text,
  },
});
