import { StyleSheet } from "react-native";
import { SPACING } from "../theme";

export default StyleSheet.create({
  section: { gap: SPACING.tight, paddingVertical: SPACING.inner },
});
