import { useLibrary } from "../../context/libraryContext";
import useImportPicker from "../../hooks/actions/useImportPicker";
import Button from "../ui/Button";
import ScrollArea from "../ui/ScrollArea";
import StatusPanel from "../ui/StatusPanel";

const DENIED_PANEL = {
  icon: "camera",
  title: "Camera access is off",
  message:
    "Allow Tansu to use the camera in Settings. Your photos stay on this phone.",
};

const FAILED_PANEL = {
  icon: "warning",
  title: "The camera didn’t start",
  message: "Another app may be using it. Close that app and try again.",
};

export default function CameraUnavailable({ isDenied, onRetry }) {
  const { system } = useLibrary();
  const pickPhotos = useImportPicker();
  return (
    <ScrollArea>
      <StatusPanel {...(isDenied ? DENIED_PANEL : FAILED_PANEL)}>
        {isDenied ? (
          <Button
            variant="primary"
            title="Open Settings"
            onPress={system.openSettings}
          />
        ) : (
          <Button variant="primary" title="Try again" onPress={onRetry} />
        )}
        <Button icon="images" title="Import photos" onPress={pickPhotos} />
      </StatusPanel>
    </ScrollArea>
  );
}
