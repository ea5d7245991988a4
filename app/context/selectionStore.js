import { createStore } from "zustand";

/** `selectedIds` is a Set in select mode and null otherwise. */
export function createSelectionStore() {
  return createStore((setState) => ({
    selectedIds: null,
    selectPhotos: (photoIds) => setState({ selectedIds: new Set(photoIds) }),
    endSelection: () => setState({ selectedIds: null }),
    togglePhoto: (photoId) =>
      setState((state) => {
        const selectedIds = new Set(state.selectedIds);
        if (!selectedIds.delete(photoId)) selectedIds.add(photoId);
        return { selectedIds };
      }),
  }));
}
