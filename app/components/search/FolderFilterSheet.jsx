import { useState } from "react";
import FolderOption from "../folders/FolderOption";
import FolderPickerSheet from "../folders/FolderPickerSheet";
import Button from "../ui/Button";

export default function FolderFilterSheet({
  folders,
  initialIds,
  onChange,
  closeSheet,
}) {
  const [selectedIds, setSelectedIds] = useState(initialIds);

  function selectFolders(folderIds) {
    setSelectedIds(folderIds);
    onChange({ folderIds });
  }

  function renderFolder(folder) {
    const otherIds = selectedIds.filter((id) => id !== folder.id);
    const isChecked = selectedIds.includes(folder.id);
    return (
      <FolderOption
        role="checkbox"
        folder={folder}
        isChecked={isChecked}
        onPress={() =>
          selectFolders(isChecked ? otherIds : [...otherIds, folder.id])
        }
      />
    );
  }

  return (
    <FolderPickerSheet
      title="Folders"
      accessory={
        selectedIds.length > 0 && (
          <Button
            variant="plain"
            title="Clear"
            onPress={() => selectFolders([])}
          />
        )
      }
      folders={folders}
      renderItem={renderFolder}
      renderFooter={() => (
        <Button variant="primary" title="Done" onPress={closeSheet} />
      )}
    />
  );
}
