import { StyleSheet } from "react-native";
import { SIZES, SPACING } from "../../theme";

export default StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.inner,
    minHeight: SIZES.row,
    padding: SPACING.inner,
  },
  wrappedRow: {
    flexWrap: "wrap",
    justifyContent: "space-between",
    rowGap: SPACING.tight,
    paddingHorizontal: SPACING.gap,
  },
  text: { flex: 1, gap: SPACING.hairline },
  fullLine: { width: "100%" },
  value: { maxWidth: "100%", marginLeft: "auto" },
});
