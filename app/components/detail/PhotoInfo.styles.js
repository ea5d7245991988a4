import { StyleSheet } from "react-native";
import { SPACING } from "../../theme";

export default StyleSheet.create({
  content: { paddingTop: SPACING.gap, paddingBottom: 0 },
  folderRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.gap,
  },
  text: { flex: 1 },
  fullLine: { width: "100%" },
  note: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.gap,
    paddingVertical: SPACING.gap,
    paddingRight: SPACING.inner,
  },
});
