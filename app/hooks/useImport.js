import { usePreventRemove } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { useLibrary } from "../context/libraryContext";
import {
  deleteAssetCopies,
  importAssets,
} from "../library/importing/importAssets";

/** `processedCount` is null until the import starts, `summary` until it ends. */
export default function useImport(assets) {
  const library = useLibrary();
  const [processedCount, setProcessedCount] = useState(null);
  const [summary, setSummary] = useState(null);
  const controllerRef = useRef(null);
  const cancelImport = () => controllerRef.current.abort();

  async function startImport(folder) {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    setProcessedCount(0);
    const options = {
      signal: controllerRef.current.signal,
      onProgress: setProcessedCount,
    };
    setSummary({
      folder,
      ...(await importAssets(library, assets, folder.id, options)),
    });
  }

  // Going back cancels, and stays to show what was imported.
  usePreventRemove(processedCount !== null && !summary, cancelImport);

  useEffect(
    () => () => {
      if (!controllerRef.current) deleteAssetCopies(library, assets);
    },
    [assets, library],
  );

  return { processedCount, summary, startImport, cancelImport };
}
