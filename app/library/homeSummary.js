import { listFolderTiles } from "./folders";
import {
  countPhotos,
  listPhotoPage,
  RECENT_QUERY,
  STARRED_QUERY,
} from "./photoLists";

export async function getHomeSummary(library) {
  const [inbox, ...folders] = await listFolderTiles(library);
  const { photos: recentPhotos } = await listPhotoPage(library, RECENT_QUERY);
  const starredCount = await countPhotos(library, STARRED_QUERY);
  const isEmpty = (await countPhotos(library, { maxCount: 1 })) === 0;
  return { inbox, folders, recentPhotos, starredCount, isEmpty };
}
