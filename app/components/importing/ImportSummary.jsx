import useAnnouncement from "../../hooks/useAnnouncement";
import { formatCount } from "../../utils/format";
import Button from "../ui/Button";
import ListRow from "../ui/ListRow";
import RowGroup from "../ui/RowGroup";
import ScrollArea from "../ui/ScrollArea";
import StatusPanel from "../ui/StatusPanel";
import { describeSaveError } from "../../library/errorMessages";

export default function ImportSummary({ summary, onOpenFolder, onDone }) {
  const { folder, importedCount, cancelledCount, duplicates, failures } =
    summary;
  const hasImported = importedCount > 0;
  const title = hasImported
    ? `${formatCount(importedCount, "photo")} imported`
    : "Nothing imported";
  const sentences = [
    hasImported && `Filed in ${folder.name}.`,
    cancelledCount > 0 &&
      `You cancelled with ${formatCount(cancelledCount, "photo")} to go.`,
  ].filter(Boolean);
  useAnnouncement(title);

  return (
    <ScrollArea>
      <StatusPanel
        icon={hasImported ? "checkmark" : "alert"}
        title={title}
        message={sentences.join(" ") || null}
      >
        <Button variant="primary" title="Done" onPress={onDone} />
        {hasImported && (
          <Button title={`Open ${folder.name}`} onPress={onOpenFolder} />
        )}
      </StatusPanel>
      {failures.length > 0 && (
        <RowGroup title={`${failures.length} couldn’t be imported`}>
          {failures.map(({ fileName, error }, index) => (
            <ListRow
              key={index}
              icon="alert-circle"
              title={fileName}
              subtitle={describeSaveError(error)}
            />
          ))}
        </RowGroup>
      )}
      {duplicates.length > 0 && (
        <RowGroup title={`${duplicates.length} skipped`}>
          {duplicates.map(({ fileName, folderName }, index) => (
            <ListRow
              key={index}
              icon="copy"
              title={fileName}
              subtitle={`Already in ${folderName}`}
            />
          ))}
        </RowGroup>
      )}
    </ScrollArea>
  );
}
