import { View } from "react-native";
import { useDisplay } from "../../context/displayContext";
import AppText from "./AppText";
import Icon from "./Icon";
import styles from "./ListRow.styles";
import Touchable from "./Touchable";

/** At large text sizes the text takes a full line below the icon and value. */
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
  const rowStyle = [styles.row, isLargeText && styles.wrappedRow, style];
  const text = (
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
  );
  const isIconShown = icon && Boolean(!isLargeText || value || trailing);
  const content = (
    <>
      {isIconShown ? <Icon name={icon} tone={tone} /> : leading}
      {!isLargeText && text}
      {value && (
        <AppText variant="small" tone={valueTone} style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing}
      {isLargeText && text}
    </>
  );
  return props.onPress ? (
    <Touchable
      label={label ?? [title, subtitle].filter(Boolean).join(", ")}
      style={rowStyle}
      {...props}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible style={rowStyle}>
      {content}
    </View>
  );
}
