import { StyleSheet } from "react-native";

export default StyleSheet.create({
  page: {
    position: "absolute",
    alignItems: "center",
    justifyContent: "center",
    width: "100%",
    height: "100%",
    overflow: "hidden",
  },
  image: { position: "absolute", inset: 0 },
});
