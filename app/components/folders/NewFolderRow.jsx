import { useState } from "react";
import { useLibrary } from "../../context/libraryContext";
import useSubmission from "../../hooks/useSubmission";
import { getDefaultAppearance } from "../../library/folderAppearance";
import { createFolder } from "../../library/folders";
import { COLORS } from "../../theme";
import Button from "../ui/Button";
import IconButton from "../ui/IconButton";
import ListRow from "../ui/ListRow";
import FolderBadge from "./FolderBadge";
import FolderNameField from "./FolderNameField";

const BADGE = { icon: "add", color: COLORS.accent };

/** A row that turns into a name field, and passes the new folder to `onCreate`. */
export default function NewFolderRow({
  folders,
  suggestedName,
  submitTitle,
  onCreate,
}) {
  const library = useLibrary();
  const [name, setName] = useState(null);
  const submission = useSubmission(async () => {
    onCreate(
      await createFolder(library, { name, ...getDefaultAppearance(folders) }),
    );
    setName(null);
  });

  function cancelForm() {
    submission.clearError();
    setName(null);
  }

  if (name === null) {
    return (
      <ListRow
        title="New folder"
        tone="accent"
        leading={<FolderBadge folder={BADGE} />}
        onPress={() => setName(suggestedName)}
      />
    );
  }
  return (
    <>
      <FolderNameField
        autoFocus
        icon="folder"
        name={name}
        onChangeName={setName}
        submission={submission}
        trailing={
          <IconButton
            icon="close"
            tone="muted"
            label="Cancel new folder"
            onPress={cancelForm}
          />
        }
      />
      <Button
        variant="primary"
        title={submitTitle}
        onPress={submission.submitForm}
      />
    </>
  );
}
