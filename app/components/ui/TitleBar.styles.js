import { StyleSheet } from "react-native";
import { SIZES, SPACING } from "../../theme";

export default StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: SIZES.row,
    paddingHorizontal: SPACING.gap,
  },
  side: { flexDirection: "row", minWidth: SIZES.touchTarget },
  trailing: { justifyContent: "flex-end" },
  titles: { flex: 1, padding: SPACING.tight },
  centered: { textAlign: "center" },
});
