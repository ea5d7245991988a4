import ImportDestination from "../components/importing/ImportDestination";
import ImportSummary from "../components/importing/ImportSummary";
import Button from "../components/ui/Button";
import ProgressBar from "../components/ui/ProgressBar";
import Screen from "../components/ui/Screen";
import ScrollArea from "../components/ui/ScrollArea";
import StatusPanel from "../components/ui/StatusPanel";
import TitleBar from "../components/ui/TitleBar";
import useImport from "../hooks/useImport";
import { formatCount } from "../utils/format";

export default function ImportScreen({ navigation, route }) {
  const { assets } = route.params;
  const { processedCount, summary, startImport, cancelImport } =
    useImport(assets);
  return (
    <Screen avoidsKeyboard>
      <TitleBar title="Import" />
      {processedCount === null && (
        <ImportDestination assetCount={assets.length} onConfirm={startImport} />
      )}
      {processedCount !== null && !summary && (
        <ScrollArea>
          <StatusPanel
            icon="images"
            title="Importing…"
            message={`${processedCount} of ${formatCount(assets.length, "photo")}`}
          >
            <ProgressBar
              label="Import progress"
              completedCount={processedCount}
              totalCount={assets.length}
            />
            <Button variant="plain" title="Cancel" onPress={cancelImport} />
          </StatusPanel>
        </ScrollArea>
      )}
      {summary && (
        <ImportSummary
          summary={summary}
          onOpenFolder={() =>
            navigation.replace("Folder", { folderId: summary.folder.id })
          }
          onDone={navigation.goBack}
        />
      )}
    </Screen>
  );
}
