import { StyleSheet } from "react-native";
import { SPACING } from "../../theme";

export default StyleSheet.create({
  content: { paddingHorizontal: SPACING.margin, paddingBottom: SPACING.margin },
  empty: { paddingTop: "15%" },
  row: { flexDirection: "row", gap: SPACING.gap, paddingBottom: SPACING.gap },
});
