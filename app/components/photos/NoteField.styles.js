import { StyleSheet } from "react-native";
import { SIZES, SPACING } from "../../theme";

export default StyleSheet.create({
  compact: { maxHeight: 2 * SIZES.field },
  expanded: { height: 3 * SIZES.field, textAlignVertical: "top" },
  counter: { paddingTop: SPACING.tight, textAlign: "right" },
});
