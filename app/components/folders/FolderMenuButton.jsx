import { useNavigation } from "@react-navigation/native";
import { openSheet } from "../../context/sheetStore";
import useExport from "../../hooks/actions/useExport";
import useFolderActions from "../../hooks/actions/useFolderActions";
import { EXPORT_SCOPE } from "../../library/exporting/exportPhotos";
import MenuSheet from "../overlays/MenuSheet";
import IconButton from "../ui/IconButton";

export default function FolderMenuButton({ folder }) {
  const navigation = useNavigation();
  const { exportQuery } = useExport();
  const folderActions = useFolderActions(folder, navigation.goBack);
  const exportAction = {
    title: "Export folder",
    icon: "download",
    isDisabled: folder.photoCount === 0,
    onPress: () => exportQuery({ folderIds: [folder.id] }, EXPORT_SCOPE.FOLDER),
  };
  const actions = [
    exportAction,
    ...(folder.isInbox ? [] : Object.values(folderActions)),
  ];
  return (
    <IconButton
      icon="ellipsis-horizontal"
      label="Folder menu"
      onPress={() => openSheet(MenuSheet, { title: folder.name, actions })}
    />
  );
}
