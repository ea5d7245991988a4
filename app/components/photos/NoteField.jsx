import { View } from "react-native";
import { MAX_NOTE_LENGTH } from "../../library/photos";
import { formatInteger } from "../../utils/format";
import AppText from "../ui/AppText";
import TextField from "../ui/TextField";
import styles from "./NoteField.styles";

const COUNTER_THRESHOLD = MAX_NOTE_LENGTH * 0.9;
const MAX_SINGLE_ROW_LENGTH = 28;

export default function NoteField({ note, onChangeNote, isExpanded }) {
  const compactRowCount =
    note.length > MAX_SINGLE_ROW_LENGTH || note.includes("\n") ? 3 : 1;
  return (
    <View>
      <TextField
        multiline
        rows={isExpanded ? undefined : compactRowCount}
        autoFocus={isExpanded}
        label="Note"
        placeholder="Add a note"
        icon={isExpanded ? null : "create"}
        value={note}
        onChangeText={onChangeNote}
        maxLength={MAX_NOTE_LENGTH}
        inputStyle={isExpanded ? styles.expanded : styles.compact}
      />
      {note.length > COUNTER_THRESHOLD && (
        <AppText variant="caption" tone="accent" style={styles.counter}>
          {formatInteger(note.length)} of {formatInteger(MAX_NOTE_LENGTH)}{" "}
          characters
        </AppText>
      )}
    </View>
  );
}
