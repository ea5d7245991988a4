import { useDisplay } from "../context/displayContext";
import { SPACING } from "../theme";

/** Fits tiles of at least `minTileWidth`, which grows with the text size. */
export default function useGridLayout(minTileWidth) {
  const { width, fontScale } = useDisplay();
  const rowWidth = width - 2 * SPACING.margin + SPACING.gap;
  const minColumnWidth =
    minTileWidth * Math.cbrt(Math.max(1, fontScale)) + SPACING.gap;
  const columnCount = Math.max(1, Math.floor(rowWidth / minColumnWidth));
  return { columnCount, tileWidth: rowWidth / columnCount - SPACING.gap };
}
