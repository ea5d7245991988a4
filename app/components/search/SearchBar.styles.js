import { StyleSheet } from "react-native";
import { SIZES, SPACING } from "../../theme";

export default StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: SIZES.row,
    paddingLeft: SPACING.gap,
    paddingRight: SPACING.margin,
  },
  field: { flex: 1 },
});
