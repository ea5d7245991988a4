import { useState } from "react";
import { useLibrary } from "../../context/libraryContext";
import { openSheet } from "../../context/sheetStore";
import useSubmission from "../../hooks/useSubmission";
import { createFolder, updateFolder } from "../../library/folders";
import ConfirmSheet from "../overlays/ConfirmSheet";
import Sheet from "../overlays/Sheet";
import Button from "../ui/Button";
import AppearancePicker from "./AppearancePicker";
import FolderBadge from "./FolderBadge";
import FolderNameField from "./FolderNameField";

const DISCARD_PROMPT = {
  title: "Discard changes?",
  message: "This folder hasn’t been saved.",
  confirmTitle: "Discard",
  cancelTitle: "Keep editing",
};

/** Edits `folder`, or creates it if it has no id. */
export default function FolderFormSheet({ folder, closeSheet }) {
  const library = useLibrary();
  const [draft, setDraft] = useState(folder);
  const isNew = !folder.id;
  const updateDraft = (changes) => setDraft({ ...draft, ...changes });
  const submission = useSubmission(async () => {
    await (isNew ? createFolder : updateFolder)(library, draft);
    closeSheet();
  });

  async function handleDismiss() {
    if (draft === folder || (await openSheet(ConfirmSheet, DISCARD_PROMPT)))
      closeSheet();
  }

  return (
    <Sheet
      title={isNew ? "New folder" : "Edit folder"}
      accessory={<FolderBadge folder={draft} />}
      hasAutoFocus={isNew}
      onDismiss={handleDismiss}
      footer={
        <Button
          variant="primary"
          title={isNew ? "Create folder" : "Save"}
          onPress={submission.submitForm}
        />
      }
      pinnedContent={
        <FolderNameField
          autoFocus={isNew}
          name={draft.name}
          onChangeName={(name) => updateDraft({ name })}
          submission={submission}
        />
      }
    >
      <AppearancePicker
        icon={draft.icon}
        color={draft.color}
        onChange={updateDraft}
      />
    </Sheet>
  );
}
