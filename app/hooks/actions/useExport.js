import { createStore } from "zustand";
import ExportProgressSheet from "../../components/overlays/ExportProgressSheet";
import { useLibrary } from "../../context/libraryContext";
import { presentSheet } from "../../context/sheetStore";
import { showToast, withErrorToast } from "../../context/toastStore";
import { exportPhotos } from "../../library/exporting/exportPhotos";
import { listPhotoIds } from "../../library/photoLists";
import { formatCount } from "../../utils/format";

function describeOutcome(fileNames, isCancelled) {
  const written =
    fileNames.length === 1
      ? fileNames[0]
      : formatCount(fileNames.length, "file");
  if (!isCancelled) return `Exported ${written}`;
  return fileNames.length > 0
    ? `Export stopped after ${written}`
    : "Export cancelled";
}

export default function useExport() {
  const library = useLibrary();

  /** Resolves to true if the export completed. */
  async function exportIds(photoIds, scope) {
    const directoryUri = await library.exportTarget.pickDirectory();
    if (!directoryUri) return false;

    const controller = new AbortController();
    const progressStore = createStore(() => ({ completedCount: 0 }));
    const { closeSheet } = presentSheet(ExportProgressSheet, {
      progressStore,
      totalCount: photoIds.length,
      onCancel: () => controller.abort(),
    });
    const fileNames = await exportPhotos(library, photoIds, directoryUri, {
      scope,
      signal: controller.signal,
      onProgress: (completedCount) =>
        progressStore.setState({ completedCount }),
    }).finally(closeSheet);
    showToast(describeOutcome(fileNames, controller.signal.aborted));
    return !controller.signal.aborted;
  }

  return {
    exportSelection: withErrorToast(exportIds),
    exportQuery: withErrorToast(async (query, scope) =>
      exportIds(await listPhotoIds(library, query), scope),
    ),
  };
}
