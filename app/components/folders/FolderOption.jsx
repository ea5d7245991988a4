import { formatInteger } from "../../utils/format";
import { getFolderLabel } from "../../utils/labels";
import ListRow from "../ui/ListRow";
import FolderBadge from "./FolderBadge";
import styles from "./FolderOption.styles";

/** `tag`, if given, is shown in place of the photo count. */
export default function FolderOption({
  folder,
  role = "radio",
  isChecked,
  tag,
  onPress,
}) {
  return (
    <ListRow
      role={role}
      label={getFolderLabel(folder)}
      isChecked={isChecked}
      onPress={onPress}
      leading={<FolderBadge folder={folder} />}
      title={folder.name}
      subtitle={folder.hidden ? "Hidden" : null}
      value={tag ?? formatInteger(folder.photoCount)}
      valueTone={isChecked ? "accent" : "muted"}
      style={[styles.option, isChecked && styles.checked]}
    />
  );
}
