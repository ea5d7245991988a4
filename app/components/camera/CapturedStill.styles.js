import { StyleSheet } from "react-native";
import { RADII } from "../../theme";

export default StyleSheet.create({
  still: {
    position: "absolute",
    borderRadius: RADII.card,
    overflow: "hidden",
    pointerEvents: "none",
  },
  image: { flex: 1 },
});
