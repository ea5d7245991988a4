import { useEffect } from "react";
import { useStore } from "zustand";
import SaveFailureSheet from "../../components/camera/SaveFailureSheet";
import { useLibrary } from "../../context/libraryContext";
import { presentSheet } from "../../context/sheetStore";

/** Shows unsaved captures over any screen, as a save can outlast the camera. */
export default function useSaveFailureSheet() {
  const { captureQueue } = useLibrary();
  const hasFailed = useStore(captureQueue.store, ({ error }) => error !== null);
  useEffect(
    () => (hasFailed ? presentSheet(SaveFailureSheet).closeSheet : undefined),
    [hasFailed],
  );
}
