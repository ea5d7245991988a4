import { StyleSheet } from "react-native";
import { COLORS, RADII, SIZES } from "../../theme";

export default StyleSheet.create({
  track: {
    alignSelf: "stretch",
    height: SIZES.progressBar,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.border,
    overflow: "hidden",
  },
  fill: {
    height: "100%",
    borderRadius: RADII.pill,
    backgroundColor: COLORS.accent,
  },
});
