import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useLibrary } from "../context/libraryContext";
import { useScreenFocus } from "../context/screenFocusContext";

/**
 * Returns the latest result of `loadData(library)`, or undefined before the
 * first. It reloads after each library change while its screen is focused.
 */
export default function useLibraryQuery(queryKey, loadData, options) {
  const library = useLibrary();
  const { data } = useQuery({
    queryKey,
    queryFn: () => loadData(library),
    subscribed: useScreenFocus(),
    placeholderData: keepPreviousData,
    ...options,
  });
  return data;
}
