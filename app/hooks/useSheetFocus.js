import { useEffect, useRef } from "react";
import { useLibrary } from "../context/libraryContext";

/**
 * Moves screen reader focus to the returned ref, unless a text field takes it
 * (`hasAutoFocus`), and back to `openerRef` when the sheet closes.
 */
export default function useSheetFocus({ isClosing, openerRef }, hasAutoFocus) {
  const { system } = useLibrary();
  const titleRef = useRef(null);
  useEffect(() => {
    if (!isClosing && hasAutoFocus) return;
    const view = isClosing ? openerRef?.current : titleRef.current;
    if (view) system.focusView(view);
  }, [hasAutoFocus, isClosing, openerRef, system]);
  return titleRef;
}
