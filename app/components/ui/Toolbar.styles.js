import { StyleSheet } from "react-native";
import { SIZES, SPACING } from "../../theme";

export default StyleSheet.create({
  toolbar: { flexDirection: "row", paddingVertical: SPACING.gap },
  action: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.hairline,
    minHeight: SIZES.row,
  },
});
