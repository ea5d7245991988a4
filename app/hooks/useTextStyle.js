import { useDisplay } from "../context/displayContext";
import { LINE_HEIGHT_RATIO, TYPOGRAPHY } from "../theme";

/**
 * Returns the font of `variant` at the system text size. Scaling here, not
 * natively, keeps text and the layouts that adapt to it on one scale.
 */
export default function useTextStyle(variant, maxScale) {
  const { fontScale } = useDisplay();
  const font = TYPOGRAPHY[variant];
  const fontSize =
    font.fontSize * Math.min(fontScale, maxScale ?? font.maxScale ?? Infinity);
  return {
    fontFamily: font.fontFamily,
    fontSize,
    lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO),
  };
}
