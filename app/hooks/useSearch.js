import { useState } from "react";
import { listRefinements, searchPhotos } from "../library/searching";
import { hasFilters } from "../search/photoQuery";
import useLibraryQuery from "./useLibraryQuery";
import usePhotoPages from "./usePhotoPages";

const NO_FILTERS = { folderIds: [], dateRange: null, starred: false };
const NO_REFINEMENTS = { offers: [], suggestions: [] };

export default function useSearch() {
  const [query, setQuery] = useState({ text: "", ...NO_FILTERS });
  const pages = usePhotoPages(query, searchPhotos);
  const { firstPage, isCurrent } = pages;
  // Refinements load after the results, so that they never delay them.
  const refinements = useLibraryQuery(
    ["refinements", query, firstPage?.totalCount],
    (library) => listRefinements(library, query, firstPage),
    { enabled: isCurrent, gcTime: 0 },
  );
  const updateQuery = (changes) =>
    setQuery((current) => ({ ...current, ...changes }));

  return {
    query,
    updateQuery,
    clearFilters: hasFilters(query) ? () => updateQuery(NO_FILTERS) : null,
    pages,
    ...(refinements ?? NO_REFINEMENTS),
  };
}
