import FolderFormSheet from "../../components/folders/FolderFormSheet";
import { openSheet } from "../../context/sheetStore";
import { getDefaultAppearance } from "../../library/folderAppearance";

/** Returns a handler that opens the form for a new folder. */
export default function useAddFolder(existingFolders) {
  const folder = { name: "", ...getDefaultAppearance(existingFolders) };
  return () => openSheet(FolderFormSheet, { folder });
}
