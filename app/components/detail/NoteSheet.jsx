import { useState } from "react";
import Sheet from "../overlays/Sheet";
import NoteField from "../photos/NoteField";
import Button from "../ui/Button";

/** Closes with the typed note however it is closed, so the text is not lost. */
export default function NoteSheet({ initialNote, closeSheet }) {
  const [note, setNote] = useState(initialNote);
  const submitNote = () => closeSheet(note);
  return (
    <Sheet
      title="Note"
      hasAutoFocus
      onDismiss={submitNote}
      footer={<Button variant="primary" title="Done" onPress={submitNote} />}
    >
      <NoteField isExpanded note={note} onChangeNote={setNote} />
    </Sheet>
  );
}
