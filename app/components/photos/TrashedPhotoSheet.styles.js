import { StyleSheet } from "react-native";
import { COLORS, RADII, SIZES } from "../../theme";

export default StyleSheet.create({
  preview: {
    height: SIZES.preview,
    borderRadius: RADII.card,
    backgroundColor: COLORS.background,
  },
});
