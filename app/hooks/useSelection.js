import { useState } from "react";
import { useStore } from "zustand";
import { createSelectionStore } from "../context/selectionStore";
import useBackButton from "./useBackButton";

export default function useSelection() {
  const [selectionStore] = useState(createSelectionStore);
  const isSelecting = useStore(
    selectionStore,
    ({ selectedIds }) => selectedIds !== null,
  );
  const { selectPhotos, endSelection } = selectionStore.getState();
  useBackButton(isSelecting, endSelection);
  return {
    selectionStore,
    isSelecting,
    startSelection: () => selectPhotos([]),
  };
}
