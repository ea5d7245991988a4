import { useLibrary } from "../../context/libraryContext";
import { showToast } from "../../context/toastStore";
import { describeError } from "../../library/errorMessages";
import { ERROR_CODE } from "../../library/errors";

/** Returns an error handler whose toast links to Settings after a denial. */
export default function usePhotoLibraryErrorToast(
  messagePrefix = "",
  bottomOffset,
) {
  const { system } = useLibrary();
  return (error) =>
    showToast(messagePrefix + describeError(error), {
      bottomOffset,
      action:
        error.code === ERROR_CODE.PHOTO_LIBRARY_DENIED
          ? { label: "Settings", onPress: system.openSettings }
          : null,
    });
}
