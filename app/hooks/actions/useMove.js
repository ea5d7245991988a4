import FileSheet from "../../components/folders/FileSheet";
import { useLibrary } from "../../context/libraryContext";
import { openSheet } from "../../context/sheetStore";
import { showToast, withErrorToast } from "../../context/toastStore";
import { filePhotos, getPhoto } from "../../library/photos";
import { formatCount } from "../../utils/format";
import retryOnRequest from "./retryOnRequest";

/** Opens the File Sheet for stored photos. Dismissing it changes nothing. */
export default function useMove() {
  const library = useLibrary();

  /** Returns the folder that the photos were moved to, or null. */
  async function promptForFolder(photoIds, sheetProps) {
    const photo =
      photoIds.length === 1 ? await getPhoto(library, photoIds[0]) : null;
    const { folder, note } = await openSheet(FileSheet, {
      initialNote: photo?.note,
      ...sheetProps,
    });
    if (!folder) return null;
    const isMoved = await retryOnRequest(() =>
      filePhotos(library, photoIds, folder.id, note),
    );
    return isMoved ? folder : null;
  }

  async function filePhoto(photoId) {
    const folder = await promptForFolder([photoId]);
    if (folder) showToast(`Filed in ${folder.name}`);
  }

  async function moveSelection(photoIds) {
    const folder = await promptForFolder(photoIds, {
      title: "Move to…",
      includesHidden: true,
    });
    if (folder)
      showToast(
        `${formatCount(photoIds.length, "photo")} moved to ${folder.name}`,
      );
    return Boolean(folder);
  }

  return {
    promptForFolder,
    filePhoto: withErrorToast(filePhoto),
    moveSelection: withErrorToast(moveSelection),
  };
}
