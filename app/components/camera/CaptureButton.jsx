import { SIZES } from "../../theme";
import Icon from "../ui/Icon";
import Touchable from "../ui/Touchable";
import styles from "./CaptureButton.styles";

export default function CaptureButton({ icon, style, ...props }) {
  return (
    <Touchable style={[styles.button, style]} {...props}>
      {icon && <Icon name={icon} size={SIZES.largeIcon} tone="accent" />}
    </Touchable>
  );
}
