import { Ionicons } from "@react-native-vector-icons/ionicons/static";
import { COLORS, SIZES } from "../../theme";

// The outline version of this glyph is three hollow dots.
const ALWAYS_FILLED_NAME = "ellipsis-horizontal";

export default function Icon({
  name,
  size = SIZES.icon,
  tone = "text",
  color,
  isFilled = name === ALWAYS_FILLED_NAME,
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
