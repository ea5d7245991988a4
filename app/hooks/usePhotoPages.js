import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
import { useLibrary } from "../context/libraryContext";
import { runQueryTask } from "../context/queryClient";
import { listPhotoPage, PAGE_SIZE } from "../library/photoLists";

function getNextPageParam({ query, photos }) {
  return photos.length === PAGE_SIZE ? { query, cursor: photos.at(-1) } : null;
}

/**
 * Loads a photo list page by page. `firstPage` is the result of
 * `loadFirstPage`, whose `query` the later pages continue.
 */
export default function usePhotoPages(query, loadFirstPage = listPhotoPage) {
  const library = useLibrary();
  const { data, fetchNextPage, hasNextPage, isPlaceholderData } =
    useInfiniteQuery({
      queryKey: ["photoPages", query],
      queryFn: ({ pageParam }) =>
        pageParam
          ? listPhotoPage(library, pageParam.query, pageParam.cursor)
          : loadFirstPage(library, query),
      initialPageParam: null,
      getNextPageParam,
      placeholderData: keepPreviousData,
      // A cached list could be shown after the photos in it have changed.
      gcTime: 0,
    });

  return {
    firstPage: data?.pages[0],
    photos: data?.pages.flatMap(({ photos }) => photos),
    isCurrent: Boolean(data) && !isPlaceholderData,
    loadNextPage: () => hasNextPage && runQueryTask(fetchNextPage),
  };
}
