import { StyleSheet } from "react-native";
import { BORDERS, COLORS, RADII } from "../../theme";

export default StyleSheet.create({
  highlight: {
    position: "absolute",
    borderRadius: RADII.mark,
    borderWidth: BORDERS.thin,
    borderColor: COLORS.accent,
    backgroundColor: COLORS.highlight,
  },
});
