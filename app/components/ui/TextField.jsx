import { TextInput, View } from "react-native";
import useAnnouncement from "../../hooks/useAnnouncement";
import useTextStyle from "../../hooks/useTextStyle";
import { COLORS, SIZES } from "../../theme";
import AppText from "./AppText";
import Icon from "./Icon";
import styles from "./TextField.styles";

const MAX_SCALE = 2;

export default function TextField({
  label,
  icon,
  iconTone = "muted",
  errorMessage,
  trailing,
  style,
  inputStyle,
  ...props
}) {
  // iOS misplaces single-line input text that has a line height.
  const { lineHeight, ...fontStyle } = useTextStyle("body", MAX_SCALE);
  useAnnouncement(errorMessage);
  return (
    <View style={[styles.container, style]}>
      <View style={[styles.field, errorMessage && styles.invalid]}>
        {icon && <Icon name={icon} size={SIZES.mediumIcon} tone={iconTone} />}
        <TextInput
          aria-label={label}
          placeholder={label}
          placeholderTextColor={COLORS.muted}
          selectionColor={COLORS.accent}
          keyboardAppearance="dark"
          allowFontScaling={false}
          style={[styles.input, fontStyle, inputStyle]}
          {...props}
        />
        {trailing}
      </View>
      {errorMessage && (
        <AppText variant="small" tone="danger" maxScale={MAX_SCALE}>
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}
