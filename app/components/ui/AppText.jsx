import { Text } from "react-native";
import useTextStyle from "../../hooks/useTextStyle";
import { COLORS } from "../../theme";

/** `variant` is a key of TYPOGRAPHY and `tone` a key of COLORS. */
export default function AppText({
  variant = "body",
  tone = "text",
  maxScale,
  style,
  ...props
}) {
  const textStyle = useTextStyle(variant, maxScale);
  return (
    <Text
      allowFontScaling={false}
      style={[textStyle, { color: COLORS[tone] }, style]}
      {...props}
    />
  );
}
