import { Ionicons } from "@react-native-vector-icons/ionicons/static";
import { COLORS, SIZES } from "../../theme";

export default function Icon({
  name,
  size = SIZES.icon,
  tone = "text",
  color,
  isFilled,
}) {
  return (
    <Ionicons
      aria-hidden
      name={isFilled ? name : `${name}-outline`}
      size={size}
      color={color ?? COLORS[tone]}
    />
  );
}
