import ConfirmSheet from "../../components/overlays/ConfirmSheet";
import { useLibrary } from "../../context/libraryContext";
import { openSheet } from "../../context/sheetStore";
import { showToast, withErrorToast } from "../../context/toastStore";
import { purgePhotos, restorePhotos, trashPhotos } from "../../library/trash";
import { formatCount } from "../../utils/format";

const formatSelection = (photoIds) => formatCount(photoIds.length, "photo");

// From this size on, updating the search index takes a noticeable time.
const LARGE_SELECTION_SIZE = 200;

function showProgressToast(verb, photoIds) {
  if (photoIds.length >= LARGE_SELECTION_SIZE) {
    showToast(`${verb} ${formatSelection(photoIds)}…`);
  }
}

/** Each action takes `photoIds` and resolves to true if it was carried out. */
export default function useTrashActions() {
  const library = useLibrary();

  const restoreSelection = withErrorToast(async (photoIds) => {
    showProgressToast("Restoring", photoIds);
    await restorePhotos(library, photoIds);
    showToast(`${formatSelection(photoIds)} restored`);
    return true;
  });

  const trashSelection = withErrorToast(async (photoIds) => {
    showProgressToast("Deleting", photoIds);
    await trashPhotos(library, photoIds);
    showToast(`${formatSelection(photoIds)} moved to Trash`, {
      action: { label: "Undo", onPress: () => restoreSelection(photoIds) },
    });
    return true;
  });

  const purgeSelection = withErrorToast(
    async (photoIds, confirmTitle = "Delete now") => {
      const isConfirmed = await openSheet(ConfirmSheet, {
        title: `Delete ${formatSelection(photoIds)} for good?`,
        message: "This can’t be undone.",
        confirmTitle,
      });
      if (!isConfirmed) return false;
      showProgressToast("Deleting", photoIds);
      await purgePhotos(library, photoIds);
      showToast(`${formatSelection(photoIds)} deleted`);
      return true;
    },
  );

  async function confirmRestore(photoIds) {
    const isConfirmed = await openSheet(ConfirmSheet, {
      title: `Restore ${formatSelection(photoIds)}?`,
      message: "Each goes back to its folder, or to the Inbox if that is gone.",
      variant: "primary",
      confirmTitle: "Restore",
    });
    return isConfirmed && restoreSelection(photoIds);
  }

  return { trashSelection, restoreSelection, confirmRestore, purgeSelection };
}
