import useFolderFilter from "../../hooks/useFolderFilter";
import Sheet from "../overlays/Sheet";
import AppText from "../ui/AppText";
import TextField from "../ui/TextField";

/** A sheet of `folders` with a name filter. `renderFooter` gets the filter text. */
export default function FolderPickerSheet({
  folders,
  renderFooter,
  children,
  ...sheetProps
}) {
  const { filterText, matchingFolders, fieldProps } = useFolderFilter(folders);
  return (
    <Sheet
      items={matchingFolders}
      footer={renderFooter(filterText)}
      {...sheetProps}
    >
      {children}
      {fieldProps && <TextField {...fieldProps} />}
      {fieldProps && matchingFolders.length === 0 && (
        <AppText tone="muted">No folder has that name.</AppText>
      )}
    </Sheet>
  );
}
