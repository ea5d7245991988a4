import { StyleSheet } from "react-native";
import { SPACING } from "../../theme";

export default StyleSheet.create({
  list: { paddingHorizontal: SPACING.margin },
  filter: { marginBottom: SPACING.gap },
  newFolder: { gap: SPACING.gap },
  footer: { padding: SPACING.margin },
});
