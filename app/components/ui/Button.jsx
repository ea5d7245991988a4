import { useDisplay } from "../../context/displayContext";
import { SIZES } from "../../theme";
import AppText from "./AppText";
import styles from "./Button.styles";
import Icon from "./Icon";
import Touchable from "./Touchable";

const TONES = {
  primary: "onAccent",
  secondary: "text",
  danger: "danger",
  plain: "accent",
};

export default function Button({
  title,
  label,
  icon,
  variant = "secondary",
  maxScale,
  style,
  ...props
}) {
  const { isLargeText } = useDisplay();
  const tone = TONES[variant];
  return (
    <Touchable
      label={label ?? title}
      style={[styles.button, styles[variant], style]}
      {...props}
    >
      {icon && !isLargeText && (
        <Icon name={icon} size={SIZES.mediumIcon} tone={tone} />
      )}
      <AppText
        variant="heading"
        tone={tone}
        maxScale={maxScale}
        style={styles.title}
      >
        {title}
      </AppText>
    </Touchable>
  );
}
