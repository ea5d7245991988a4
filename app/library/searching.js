import { hasFilters } from "../search/photoQuery";
import { listSuggestions } from "../search/suggestions";
import { parseTextQuery } from "../search/textQuery";
import {
  parseTypedFilters,
  readMentionedFolders,
} from "../search/typedFilters";
import { formatDayRange, getDeviceDay } from "../utils/dates";
import { countPhotos, listPhotoPage } from "./photoLists";

const MAX_OFFER_COUNT = 3;

/** Lists the interpretations of `query` in which typed words become filters. */
async function listInterpretations(library, query) {
  const folders = await readMentionedFolders(library.database, query.text);
  const interpretations = new Map();
  for (const { folder, dateRange, text } of parseTypedFilters(
    query.text,
    folders,
    getDeviceDay(),
  )) {
    const label = [folder?.name, dateRange && formatDayRange(dateRange)]
      .filter(Boolean)
      .join(", ");
    interpretations.set(label, {
      label,
      isSingleDay: !folder && dateRange.firstDay === dateRange.lastDay,
      replacesFilter: Boolean(
        (folder && query.folderIds?.length) || (dateRange && query.dateRange),
      ),
      query: {
        ...query,
        text,
        folderIds: folder ? [folder.id] : query.folderIds,
        dateRange: dateRange ?? query.dateRange,
      },
    });
  }
  return [...interpretations.values()];
}

/**
 * Returns the first page of results. If the words match nothing as text but do
 * as filters, the page is for that `interpretation` of the query.
 */
export async function searchPhotos(library, query) {
  if (!hasFilters(query) && !parseTextQuery(query.text).expression) {
    return {
      query,
      photos: [],
      totalCount: 0,
      isIdle: query.text.trim() === "",
    };
  }
  const literalPage = await listPhotoPage(library, query);
  if (literalPage.totalCount > 0) return literalPage;

  for (const interpretation of await listInterpretations(library, query)) {
    if (interpretation.replacesFilter) continue;
    const page = await listPhotoPage(library, interpretation.query);
    if (page.totalCount > 0) return { ...page, interpretation };
  }
  return literalPage;
}

/**
 * Returns word `suggestions` and filter `offers` for `query`, given its
 * `firstPage` of results. Each leads to at least one photo.
 */
export async function listRefinements(library, query, firstPage) {
  const hasResults = firstPage.totalCount > 0;
  const offers = [];
  for (const interpretation of await listInterpretations(library, query)) {
    if (offers.length === MAX_OFFER_COUNT) break;
    const photoCount = await countPhotos(library, interpretation.query);
    if (photoCount > 0) offers.push({ ...interpretation, photoCount });
  }
  const suggestions = await listSuggestions(
    library.database,
    query,
    hasResults,
  );
  return { offers, suggestions };
}
