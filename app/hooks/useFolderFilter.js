import { useState } from "react";
import { normalizeWord } from "../search/segments";

// About one screenful of a sheet.
const MAX_UNFILTERED_COUNT = 6;

/** Filters `folders` by name. `fieldProps` is null if the list is short. */
export default function useFolderFilter(folders) {
  const [filterText, setFilterText] = useState("");
  const typedName = normalizeWord(filterText);
  return {
    filterText,
    matchingFolders: folders.filter(({ searchName }) =>
      searchName.includes(typedName),
    ),
    fieldProps:
      folders.length > MAX_UNFILTERED_COUNT
        ? {
            label: "Find a folder",
            icon: "search",
            autoCorrect: false,
            value: filterText,
            onChangeText: setFilterText,
          }
        : null,
  };
}
