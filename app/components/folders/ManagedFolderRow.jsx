import { View } from "react-native";
import Sortable from "react-native-sortables";
import { useDisplay } from "../../context/displayContext";
import { openSheet } from "../../context/sheetStore";
import useFolderActions from "../../hooks/actions/useFolderActions";
import { formatCount } from "../../utils/format";
import MenuSheet from "../overlays/MenuSheet";
import Icon from "../ui/Icon";
import IconButton from "../ui/IconButton";
import ListRow from "../ui/ListRow";
import FolderBadge from "./FolderBadge";
import styles from "./ManagedFolderRow.styles";

/** `onMoveUp` and `onMoveDown` are null at the ends of the list. */
export default function ManagedFolderRow({ folder, onMoveUp, onMoveDown }) {
  const { isLargeText } = useDisplay();
  const { editAction, hideAction, deleteAction } = useFolderActions(folder);
  const moveActions = [
    { title: "Move up", icon: "arrow-up", onPress: onMoveUp },
    { title: "Move down", icon: "arrow-down", onPress: onMoveDown },
  ].filter(({ onPress }) => onPress);

  const openMenu = () =>
    openSheet(MenuSheet, {
      title: folder.name,
      actions: [editAction, ...moveActions, hideAction, deleteAction],
    });

  return (
    <View style={[styles.card, isLargeText && styles.stacked]}>
      <ListRow
        accessibilityHint="Edits this folder"
        leading={<FolderBadge folder={folder} />}
        title={folder.name}
        subtitle={`${formatCount(folder.photoCount, "photo")}${folder.hidden ? " · Hidden" : ""}`}
        onPress={editAction.onPress}
        accessibilityActions={moveActions.map(({ title }) => ({
          name: title,
          label: title,
        }))}
        onAccessibilityAction={({ nativeEvent }) =>
          moveActions
            .find(({ title }) => title === nativeEvent.actionName)
            .onPress()
        }
        style={!isLargeText && styles.summary}
      />
      <View style={styles.controls}>
        <IconButton
          icon={folder.hidden ? "eye-off" : "eye"}
          tone="muted"
          label={`Hide ${folder.name}`}
          isChecked={folder.hidden}
          onPress={hideAction.onPress}
        />
        <IconButton
          icon="ellipsis-horizontal"
          tone="muted"
          label={`Options for ${folder.name}`}
          onPress={openMenu}
        />
        <Sortable.Handle>
          <View testID={`drag-handle-${folder.name}`} style={styles.handle}>
            <Icon name="reorder-three" tone="muted" />
          </View>
        </Sortable.Handle>
      </View>
    </View>
  );
}
