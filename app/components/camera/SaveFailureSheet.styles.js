import { StyleSheet } from "react-native";
import { COLORS, RADII, SIZES, SPACING } from "../../theme";

export default StyleSheet.create({
  pictures: { flexDirection: "row", gap: SPACING.gap, marginTop: SPACING.gap },
  picture: {
    flex: 1,
    height: SIZES.preview,
    borderRadius: RADII.card,
    backgroundColor: COLORS.background,
  },
});
