import { useRef, useState } from "react";
import { describeError } from "../library/errorMessages";

/** Runs a form's async `onSubmit` one call at a time, and keeps its error. */
export default function useSubmission(onSubmit) {
  const [errorMessage, setErrorMessage] = useState(null);
  // State would update too late to stop the second tap of a double tap.
  const isLocked = useRef(false);

  async function submitForm() {
    if (isLocked.current) return;
    isLocked.current = true;
    await onSubmit().catch((error) => setErrorMessage(describeError(error)));
    isLocked.current = false;
  }

  return {
    submitForm,
    errorMessage,
    clearError: () => setErrorMessage(null),
  };
}
