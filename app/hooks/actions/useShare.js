import ConfirmSheet from "../../components/overlays/ConfirmSheet";
import { useLibrary } from "../../context/libraryContext";
import { openSheet } from "../../context/sheetStore";
import { showErrorToast } from "../../context/toastStore";
import { describeError } from "../../library/errorMessages";
import { ERROR_CODE } from "../../library/errors";
import { sharePhotos } from "../../library/exporting/sharePhotos";
import { formatCount } from "../../utils/format";
import useExport from "./useExport";

/** Returns `shareSelection(photoIds)`, which offers Export past the limit. */
export default function useShare() {
  const library = useLibrary();
  const { exportSelection } = useExport();

  async function offerExport(photoIds, error) {
    const isConfirmed = await openSheet(ConfirmSheet, {
      title: "Too many to share",
      message: `${describeError(error)} Export them as a ZIP instead.`,
      variant: "primary",
      confirmTitle: `Export ${formatCount(photoIds.length, "photo")}`,
    });
    if (isConfirmed) await exportSelection(photoIds);
  }

  return (photoIds) =>
    sharePhotos(library, photoIds).catch((error) =>
      error.code === ERROR_CODE.SHARE_LIMIT_EXCEEDED
        ? offerExport(photoIds, error)
        : showErrorToast(error),
    );
}
