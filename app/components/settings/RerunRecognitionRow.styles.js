import { StyleSheet } from "react-native";
import { SPACING } from "../../theme";

export default StyleSheet.create({
  progress: { paddingHorizontal: SPACING.inner, paddingBottom: SPACING.inner },
});
