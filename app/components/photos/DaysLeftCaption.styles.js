import { StyleSheet } from "react-native";
import { SPACING } from "../../theme";

export default StyleSheet.create({
  caption: { paddingVertical: SPACING.tight, textAlign: "center" },
});
