import FileSheet from "../../components/folders/FileSheet";
import { useLibrary } from "../../context/libraryContext";
import { presentSheet } from "../../context/sheetStore";
import { showToast, withErrorToast } from "../../context/toastStore";
import { logDeferredFailure } from "../../library/errors";
import { saveToPhotoLibrary } from "../../library/exporting/sharePhotos";
import { filePhotos, setNote } from "../../library/photos";
import { getSettings, updateSettings } from "../../library/settings";
import { SIZES } from "../../theme";
import retryOnRequest from "../actions/retryOnRequest";
import useMove from "../actions/useMove";
import usePhotoLibraryErrorToast from "../actions/usePhotoLibraryErrorToast";
import useFilingTargets from "../useFilingTargets";

/** Handles a capture after it has been queued: its sheet, toast and copy. */
export default function useCaptureFiling() {
  const library = useLibrary();
  const { promptForFolder } = useMove();
  const showCopyError = usePhotoLibraryErrorToast(
    "Saved here only. ",
    SIZES.cameraControls,
  );
  // Keeps the sheet's folders loaded, so that it opens without a query.
  useFilingTargets();

  function showSavedToast(photoId, folderName) {
    const changeFolder = withErrorToast(async () => {
      const folder = await promptForFolder([photoId]);
      if (folder) showSavedToast(photoId, folder.name);
    });
    showToast(`Saved to ${folderName}`, {
      action: { label: "Change", onPress: changeFolder },
      bottomOffset: SIZES.cameraControls,
    });
  }

  /** Resolves with the File Sheet's result, without waiting for the save. */
  async function promptForChoice(capture) {
    const sheet = presentSheet(FileSheet, {
      initialNote: "",
      offersKeepFiling: true,
    });
    capture.saved.then((isSaved) => isSaved || sheet.closeSheet({}));
    const choice = await sheet.result;
    // The next sheet may open before this capture is saved and filed.
    if (choice.folder) {
      updateSettings(library, { lastFolderId: choice.folder.id }).catch(
        logDeferredFailure,
      );
    }
    return choice;
  }

  /** Returns the name of the folder that the photo ends up in. */
  async function applyChoice(photoId, initialFolder, { folder, note }) {
    if (
      folder &&
      (await retryOnRequest(() =>
        filePhotos(library, [photoId], folder.id, note),
      ))
    ) {
      return folder.name;
    }
    if (!folder && note)
      await retryOnRequest(() => setNote(library, photoId, note));
    return initialFolder.name;
  }

  async function finishCapture(capture, initialFolder, choice) {
    if (!(await capture.saved)) return;
    showSavedToast(
      capture.id,
      await applyChoice(capture.id, initialFolder, choice),
    );
    const { saveToLibrary } = await getSettings(library);
    if (saveToLibrary)
      await saveToPhotoLibrary(library, capture.id).catch(showCopyError);
  }

  return { promptForChoice, finishCapture: withErrorToast(finishCapture) };
}
