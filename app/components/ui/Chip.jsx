import { View } from "react-native";
import { SIZES } from "../../theme";
import AppText from "./AppText";
import styles from "./Chip.styles";
import Icon from "./Icon";
import Touchable from "./Touchable";

const MAX_SCALE = 2;

export default function Chip({
  title,
  label,
  icon,
  isChecked,
  isActive = isChecked,
  ...props
}) {
  const tone = isActive ? "accent" : "text";
  return (
    <Touchable
      label={label ?? title}
      isChecked={isChecked}
      style={styles.target}
      {...props}
    >
      <View style={[styles.chip, isActive && styles.active]}>
        {icon && <Icon name={icon} size={SIZES.smallIcon} tone={tone} />}
        <AppText
          variant="small"
          tone={tone}
          maxScale={MAX_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
      </View>
    </Touchable>
  );
}
