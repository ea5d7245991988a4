import Button from "../components/ui/Button";
import Screen from "../components/ui/Screen";
import ScrollArea from "../components/ui/ScrollArea";
import StatusPanel from "../components/ui/StatusPanel";

const PANELS_BY_ERROR_CODE = {
  DATABASE_TOO_NEW: {
    icon: "arrow-up-circle",
    title: "Update Tansu",
    message:
      "Your library was saved by a newer version of Tansu. Update the app to open it. Nothing has been erased.",
  },
  STORAGE_FULL: {
    icon: "server",
    title: "Not enough storage",
    message:
      "Free up some space on this phone to open your library. Nothing has been erased.",
  },
};

const DEFAULT_PANEL = {
  icon: "warning",
  title: "Your library couldn’t be opened",
  message:
    "Nothing has been erased. Try again, or restart your phone. Don’t remove the app: that would delete your photos.",
};

export default function LaunchErrorScreen({ error, onRetry }) {
  return (
    <Screen>
      <ScrollArea>
        <StatusPanel {...(PANELS_BY_ERROR_CODE[error.code] ?? DEFAULT_PANEL)}>
          <Button title="Try again" onPress={onRetry} />
        </StatusPanel>
      </ScrollArea>
    </Screen>
  );
}
