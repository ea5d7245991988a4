import { StyleSheet } from "react-native";
import { SPACING } from "../theme";

export default StyleSheet.create({
  header: { gap: SPACING.inner, paddingBottom: SPACING.margin },
});
