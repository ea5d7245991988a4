import { openSheet } from "../../context/sheetStore";
import useFolders from "../../hooks/useFolders";
import { formatDayRange } from "../../utils/dates";
import Chip from "../ui/Chip";
import ChipRow from "../ui/ChipRow";
import DateFilterSheet from "./DateFilterSheet";
import FolderFilterSheet from "./FolderFilterSheet";

function describeFolders(folders, folderIds) {
  if (folderIds.length > 1) return `${folderIds.length} folders`;
  return folders.find(({ id }) => id === folderIds[0])?.name;
}

export default function FilterChips({
  query: { folderIds, dateRange, starred },
  onChange,
}) {
  const folders = useFolders() ?? [];
  const folderTitle = describeFolders(folders, folderIds);
  const dateTitle = dateRange && formatDayRange(dateRange);
  return (
    <ChipRow>
      <Chip
        icon="folder"
        title={folderTitle ?? "Folders"}
        label={`Folders filter, ${folderTitle ?? "all folders"}`}
        isActive={Boolean(folderTitle)}
        onPress={() =>
          openSheet(FolderFilterSheet, {
            folders,
            initialIds: folderIds,
            onChange,
          })
        }
      />
      <Chip
        icon="calendar"
        title={dateTitle ?? "Date"}
        label={`Date filter, ${dateTitle ?? "any time"}`}
        isActive={Boolean(dateTitle)}
        onPress={() =>
          openSheet(DateFilterSheet, { initialRange: dateRange, onChange })
        }
      />
      <Chip
        role="switch"
        icon="star"
        title="Starred"
        isChecked={starred}
        onPress={() => onChange({ starred: !starred })}
      />
    </ChipRow>
  );
}
