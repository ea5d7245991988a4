import { StyleSheet } from "react-native";
import { SPACING } from "../../theme";

export default StyleSheet.create({
  caption: {
    paddingHorizontal: SPACING.hairline,
    paddingVertical: SPACING.gap,
  },
  source: { flexDirection: "row", alignItems: "center", gap: SPACING.tight },
  sourceText: { flex: 1 },
});
