import { StyleSheet } from "react-native";
import { COLORS, RADII, SPACING } from "../../theme";

export default StyleSheet.create({
  area: {
    flex: 1,
    zIndex: 1,
    alignItems: "center",
    justifyContent: "center",
    marginHorizontal: SPACING.margin,
  },
  frame: {
    borderRadius: RADII.card,
    backgroundColor: COLORS.surface,
    overflow: "hidden",
  },
});
