import useMove from "../../hooks/actions/useMove";
import { getPhotoLabel } from "../../utils/labels";
import Button from "../ui/Button";

export default function FileCaption({ photo, isSelecting }) {
  const { filePhoto } = useMove();
  return (
    <Button
      variant="plain"
      icon="folder-open"
      title="File"
      accessibilityHint={getPhotoLabel(photo)}
      isDisabled={isSelecting}
      onPress={() => filePhoto(photo.id)}
    />
  );
}
