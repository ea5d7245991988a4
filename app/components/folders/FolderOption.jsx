import { formatInteger } from "../../utils/format";
import { getFolderLabel } from "../../utils/labels";
import Icon from "../ui/Icon";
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
  const tone = isChecked ? "accent" : "muted";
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
      valueTone={tone}
      trailing={
        role === "checkbox" && (
          <Icon
            name={isChecked ? "checkmark-circle" : "ellipse"}
            tone={tone}
            isFilled={isChecked}
          />
        )
      }
      style={[styles.option, isChecked && styles.checked]}
    />
  );
}
