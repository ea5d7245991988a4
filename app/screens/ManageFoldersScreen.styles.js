import { StyleSheet } from "react-native";
import { COLORS, RADII, SPACING } from "../theme";

export default StyleSheet.create({
  list: { paddingHorizontal: SPACING.margin },
  inbox: {
    marginVertical: SPACING.gap,
    borderRadius: RADII.card,
    backgroundColor: COLORS.sheet,
  },
  hint: { padding: SPACING.inner },
  footer: { padding: SPACING.margin },
});
