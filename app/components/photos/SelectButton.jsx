import { COMPACT_MAX_SCALE } from "../../theme";
import Button from "../ui/Button";

export default function SelectButton({ title = "Select", onPress }) {
  return (
    <Button
      variant="plain"
      title={title}
      maxScale={COMPACT_MAX_SCALE}
      onPress={onPress}
    />
  );
}
