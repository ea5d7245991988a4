import { StyleSheet } from "react-native";
import { SPACING } from "../../theme";

export default StyleSheet.create({
  title: { paddingTop: SPACING.margin, paddingBottom: SPACING.gap },
});
