import { StyleSheet } from "react-native";
import { SPACING } from "../../theme";

export default StyleSheet.create({
  spinner: { flexGrow: 1, padding: SPACING.section },
});
