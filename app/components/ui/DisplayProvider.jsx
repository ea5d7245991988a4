import { useState } from "react";
import { useWindowDimensions } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { DisplayContext } from "../../context/displayContext";
import styles from "./DisplayProvider.styles";

// From this scale on, rows stack vertically and fixed chrome scrolls.
const LARGE_TEXT_SCALE = 1.6;

export default function DisplayProvider({ fontScale, children }) {
  const windowSize = useWindowDimensions();
  const [layout, setLayout] = useState(null);
  const { width, height } = layout ?? windowSize;
  const isLargeText = fontScale >= LARGE_TEXT_SCALE;
  return (
    <GestureHandlerRootView
      style={styles.root}
      onLayout={(event) => setLayout(event.nativeEvent.layout)}
    >
      <DisplayContext value={{ width, height, fontScale, isLargeText }}>
        {children}
      </DisplayContext>
    </GestureHandlerRootView>
  );
}
