import { View } from "react-native";
import { useDisplay } from "../../context/displayContext";
import AppText from "./AppText";
import Icon from "./Icon";
import styles from "./ListRow.styles";
import Touchable from "./Touchable";

/** At large text sizes the title takes a full line and the rest wraps below. */
export default function ListRow({
  title,
  subtitle,
  value,
  valueTone = "muted",
  icon,
  leading,
  trailing,
  tone,
  label,
  style,
  ...props
}) {
  const { isLargeText } = useDisplay();
  const rowLabel = label ?? [title, value, subtitle].filter(Boolean).join(", ");
  const rowStyle = [styles.row, isLargeText && styles.wrappedRow, style];
  const content = (
    <>
      {leading}
      {icon && !isLargeText && <Icon name={icon} tone={tone} />}
      <View style={isLargeText ? styles.fullLine : styles.text}>
        <AppText variant="strong" tone={tone}>
          {title}
        </AppText>
        {subtitle && (
          <AppText variant="caption" tone="muted">
            {subtitle}
          </AppText>
        )}
      </View>
      {value && (
        <AppText variant="small" tone={valueTone} style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing}
    </>
  );
  return props.onPress ? (
    <Touchable label={rowLabel} style={rowStyle} {...props}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={rowStyle}>
      {content}
    </View>
  );
}
