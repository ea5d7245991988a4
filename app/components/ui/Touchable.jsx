import { useRef } from "react";
import { Pressable } from "react-native";
import { recordPress } from "../../context/sheetStore";
import styles from "./Touchable.styles";

/** The base of every control: labelled, at least 44 points, dimmed on press. */
export default function Touchable({
  label,
  role = "button",
  isChecked,
  isDisabled = false,
  onPress,
  style,
  pressedStyle = styles.pressed,
  ...props
}) {
  const viewRef = useRef(null);

  function handlePress(event) {
    recordPress(viewRef, event?.nativeEvent.pageY);
    onPress();
  }

  return (
    <Pressable
      ref={viewRef}
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && pressedStyle,
        isDisabled && styles.disabled,
      ]}
      {...props}
    />
  );
}
