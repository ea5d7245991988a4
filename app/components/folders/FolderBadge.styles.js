import { StyleSheet } from "react-native";
import { RADII, SIZES } from "../../theme";

export default StyleSheet.create({
  badge: {
    alignItems: "center",
    justifyContent: "center",
    width: SIZES.badge,
    height: SIZES.badge,
    borderRadius: RADII.badge,
  },
});
