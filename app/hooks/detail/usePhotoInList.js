import { useState } from "react";
import { getPhotoInList } from "../../library/photoLists";
import useLibraryQuery from "../useLibraryQuery";

/**
 * Walks the list of `query` from `initialPhotoId`. `entry.pageIndex` counts the
 * steps taken, and changes together with the photos that it positions.
 */
export default function usePhotoInList(query, initialPhotoId) {
  const [{ photoId, pageIndex }, setTarget] = useState({
    photoId: initialPhotoId,
    pageIndex: 0,
  });
  const entry = useLibraryQuery(
    ["photoInList", query, photoId, pageIndex],
    async (library) => {
      const photoInList = await getPhotoInList(library, query, photoId);
      return photoInList && { ...photoInList, pageIndex };
    },
    { gcTime: 0 },
  );

  /** `step` is 1 or -1. Returns false if there is no photo in that direction. */
  function turnPage(step) {
    const neighbor = step > 0 ? entry.next : entry.previous;
    if (neighbor)
      setTarget({ photoId: neighbor.id, pageIndex: entry.pageIndex + step });
    return Boolean(neighbor);
  }

  return { entry, turnPage };
}
