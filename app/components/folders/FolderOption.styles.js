import { StyleSheet } from "react-native";
import { BORDERS, COLORS, RADII, SPACING } from "../../theme";

export default StyleSheet.create({
  option: {
    paddingVertical: SPACING.gap,
    marginBottom: SPACING.hairline,
    borderRadius: RADII.control,
    borderWidth: BORDERS.thin,
    borderColor: COLORS.transparent,
  },
  checked: { borderColor: COLORS.accent, backgroundColor: COLORS.accentFill },
});
