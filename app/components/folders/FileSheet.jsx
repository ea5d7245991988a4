import { useState } from "react";
import useFilingTargets from "../../hooks/useFilingTargets";
import NoteField from "../photos/NoteField";
import Chip from "../ui/Chip";
import FolderOption from "./FolderOption";
import FolderPickerSheet from "./FolderPickerSheet";
import NewFolderRow from "./NewFolderRow";

/**
 * Closes with `{ folder, note, keepsFiling }`; `folder` is null if dismissed.
 * The note field is shown unless `initialNote` is undefined.
 */
export default function FileSheet({
  title = "File in…",
  initialNote,
  includesHidden,
  offersKeepFiling,
  closeSheet,
}) {
  const targets = useFilingTargets() ?? [];
  const [note, setNote] = useState(initialNote);
  const [keepsFiling, setKeepsFiling] = useState(false);
  const chooseFolder = (folder) => closeSheet({ folder, note, keepsFiling });

  return (
    <FolderPickerSheet
      title={title}
      onDismiss={() => chooseFolder(null)}
      accessory={
        offersKeepFiling && (
          <Chip
            role="switch"
            icon="pin"
            title="Keep filing here"
            isChecked={keepsFiling}
            onPress={() => setKeepsFiling(!keepsFiling)}
          />
        )
      }
      folders={targets.filter(({ hidden }) => includesHidden || !hidden)}
      renderItem={(folder) => (
        <FolderOption
          folder={folder}
          isChecked={folder === targets[0]}
          tag={folder.isLastUsed ? "Last used" : null}
          onPress={() => chooseFolder(folder)}
        />
      )}
      renderFooter={(filterText) => (
        <NewFolderRow
          folders={targets}
          suggestedName={filterText}
          submitTitle="Create and file"
          onCreate={chooseFolder}
        />
      )}
    >
      {note !== undefined && <NoteField note={note} onChangeNote={setNote} />}
    </FolderPickerSheet>
  );
}
