import { listPhotoIds } from "../../app/library/photoLists";
import { listRefinements, searchPhotos } from "../../app/library/searching";

async function searchForPhoto(library, text, photoId) {
  const firstPage = await searchPhotos(library, { text });
  const photoIds =
    firstPage.totalCount > 0
      ? await listPhotoIds(library, firstPage.query)
      : [];
  return { firstPage, isFound: photoIds.includes(photoId) };
}

/** Returns "match", "suggest" (one tap on a suggestion finds it) or "none". */
export async function classifySearchOutcome(library, text, photoId) {
  const { firstPage, isFound } = await searchForPhoto(library, text, photoId);
  if (isFound) return "match";
  const { suggestions } = await listRefinements(library, { text }, firstPage);
  for (const suggestion of suggestions) {
    if ((await searchForPhoto(library, suggestion.text, photoId)).isFound)
      return "suggest";
  }
  return "none";
}
