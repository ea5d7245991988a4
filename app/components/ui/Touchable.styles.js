import { StyleSheet } from "react-native";
import { OPACITIES, SIZES } from "../../theme";

export default StyleSheet.create({
  target: { minWidth: SIZES.touchTarget, minHeight: SIZES.touchTarget },
  pressed: { opacity: OPACITIES.pressed },
  disabled: { opacity: OPACITIES.disabled },
});
