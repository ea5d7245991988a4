import { ScrollView } from "react-native";
import styles from "./ScrollArea.styles";

/** Focusable, so that a hardware keyboard can scroll content without controls. */
export default function ScrollArea({ contentStyle, ...props }) {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentStyle]}
      {...props}
    />
  );
}
