import { StyleSheet } from "react-native";
import { COLORS } from "../../theme";

export default StyleSheet.create({
  blink: {
    position: "absolute",
    inset: 0,
    backgroundColor: COLORS.background,
    pointerEvents: "none",
  },
});
