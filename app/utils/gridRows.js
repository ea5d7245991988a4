import { chunkItems, groupConsecutive } from "./collections";
import { formatSectionTitle, getDeviceDay } from "./dates";

/**
 * Arranges `photos` as list items: `{ photos }` rows of `columnCount`, under
 * `{ title }` date headings if `getDay` is given.
 */
export function buildGridRows(photos, columnCount, getDay) {
  const buildRows = (sectionPhotos) =>
    chunkItems(sectionPhotos, columnCount).map((row) => ({
      key: row[0].id,
      photos: row,
    }));
  if (!getDay) return buildRows(photos);

  const today = getDeviceDay();
  const days = groupConsecutive(
    photos,
    (left, right) => getDay(left) === getDay(right),
  ).map((dayPhotos) => ({
    dayPhotos,
    title: formatSectionTitle(getDay(dayPhotos[0]), today),
  }));
  return groupConsecutive(
    days,
    (left, right) => left.title === right.title,
  ).flatMap((section) => {
    const rows = buildRows(section.flatMap(({ dayPhotos }) => dayPhotos));
    return [{ key: `title-${rows[0].key}`, title: section[0].title }, ...rows];
  });
}
