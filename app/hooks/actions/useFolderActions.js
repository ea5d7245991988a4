import FolderFormSheet from "../../components/folders/FolderFormSheet";
import ConfirmSheet from "../../components/overlays/ConfirmSheet";
import { useLibrary } from "../../context/libraryContext";
import { openSheet } from "../../context/sheetStore";
import { showToast, withErrorToast } from "../../context/toastStore";
import { deleteFolder, updateFolder } from "../../library/folders";
import { formatCount } from "../../utils/format";

/** Returns the menu actions of a folder other than the Inbox. */
export default function useFolderActions(folder, onDeleted) {
  const library = useLibrary();

  async function confirmDeletion() {
    const isConfirmed = await openSheet(ConfirmSheet, {
      title: `Delete “${folder.name}”?`,
      message:
        folder.photoCount > 0
          ? `Its ${formatCount(folder.photoCount, "photo")} will move to the Inbox.`
          : "It has no photos.",
      confirmTitle: "Delete folder",
    });
    if (!isConfirmed) return;
    await deleteFolder(library, folder.id);
    showToast("Folder deleted");
    onDeleted?.();
  }

  return {
    editAction: {
      title: "Rename or restyle",
      icon: "pencil",
      onPress: () => openSheet(FolderFormSheet, { folder }),
    },
    hideAction: {
      title: folder.hidden ? "Show on Home" : "Hide from Home",
      icon: folder.hidden ? "eye" : "eye-off",
      onPress: withErrorToast(() =>
        updateFolder(library, { ...folder, hidden: !folder.hidden }),
      ),
    },
    deleteAction: {
      title: "Delete folder",
      icon: "trash",
      tone: "danger",
      onPress: withErrorToast(confirmDeletion),
    },
  };
}
