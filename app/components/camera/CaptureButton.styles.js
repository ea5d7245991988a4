import { StyleSheet } from "react-native";
import { BORDERS, COLORS, RADII, SIZES } from "../../theme";

export default StyleSheet.create({
  button: {
    alignItems: "center",
    justifyContent: "center",
    width: SIZES.shutter,
    height: SIZES.shutter,
    borderRadius: RADII.shutter,
    borderCurve: "continuous",
    borderWidth: BORDERS.ring,
    borderColor: COLORS.accent,
    backgroundColor: COLORS.background,
    boxShadow: `0 0 22px ${COLORS.glow}`,
  },
});
