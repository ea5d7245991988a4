import { View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import styles from "./Screen.styles";

export default function Screen({ avoidsKeyboard = false, children }) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      enabled={avoidsKeyboard}
      behavior="padding"
      style={styles.screen}
    >
      <View style={[styles.screen, { paddingTop: top, paddingBottom: bottom }]}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}
