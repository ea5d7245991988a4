import ConfirmSheet from "../../components/overlays/ConfirmSheet";
import { openSheet } from "../../context/sheetStore";
import { describeError } from "../../library/errorMessages";

/**
 * Runs `saveChange` until it succeeds (true) or the user gives up (false), so
 * that a typed note is never dropped without a question.
 */
export default async function retryOnRequest(saveChange) {
  try {
    await saveChange();
    return true;
  } catch (error) {
    const shouldRetry = await openSheet(ConfirmSheet, {
      title: "Change not saved",
      message: describeError(error),
      variant: "primary",
      confirmTitle: "Retry",
      cancelTitle: "Discard change",
    });
    return shouldRetry ? retryOnRequest(saveChange) : false;
  }
}
