import Icon from "./Icon";
import styles from "./IconButton.styles";
import Touchable from "./Touchable";

/** Passing `isChecked` makes it a switch, filled with the accent while on. */
export default function IconButton({
  icon,
  iconSize,
  tone,
  isChecked,
  style,
  ...props
}) {
  return (
    <Touchable
      role={isChecked === undefined ? "button" : "switch"}
      isChecked={isChecked}
      style={[styles.button, style]}
      {...props}
    >
      <Icon
        name={icon}
        size={iconSize}
        tone={isChecked ? "accent" : tone}
        isFilled={isChecked}
      />
    </Touchable>
  );
}
