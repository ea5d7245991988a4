import { useStore } from "zustand";
import { formatCount, formatInteger } from "../../utils/format";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import ProgressBar from "../ui/ProgressBar";
import Sheet from "./Sheet";

/** Not dismissible: a stray tap on the backdrop must not end a long export. */
export default function ExportProgressSheet({
  progressStore,
  totalCount,
  onCancel,
}) {
  const { completedCount } = useStore(progressStore);
  return (
    <Sheet
      title="Exporting…"
      isDismissible={false}
      footer={<Button title="Cancel" onPress={onCancel} />}
    >
      <ProgressBar
        label="Export progress"
        completedCount={completedCount}
        totalCount={totalCount}
      />
      <AppText tone="muted">
        {formatInteger(completedCount)} of {formatCount(totalCount, "photo")}.
        Keep Tansu open until it finishes.
      </AppText>
    </Sheet>
  );
}
