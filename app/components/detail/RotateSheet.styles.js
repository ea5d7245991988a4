import { StyleSheet } from "react-native";
import { SIZES } from "../../theme";

export default StyleSheet.create({
  preview: { alignSelf: "center", width: SIZES.preview, height: SIZES.preview },
  image: { flex: 1 },
});
