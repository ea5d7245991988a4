import { StyleSheet } from "react-native";
import { SPACING } from "../../theme";

export default StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: SPACING.margin,
    paddingBottom: SPACING.margin,
  },
});
