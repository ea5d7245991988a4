import { useLibrary } from "../../context/libraryContext";
import { withErrorToast } from "../../context/toastStore";
import usePhotoLibraryErrorToast from "../../hooks/actions/usePhotoLibraryErrorToast";
import { requireAddPermission } from "../../library/exporting/sharePhotos";
import { updateSettings } from "../../library/settings";
import RowGroup from "../ui/RowGroup";
import SwitchRow from "../ui/SwitchRow";

export default function PreferenceGroup({ settings }) {
  const library = useLibrary();
  const showPhotoLibraryError = usePhotoLibraryErrorToast();

  async function setSaveToLibrary(saveToLibrary) {
    await updateSettings(library, { saveToLibrary });
    // Asking now keeps the prompt from interrupting the next capture.
    if (saveToLibrary) await requireAddPermission(library);
  }

  return (
    <RowGroup title="Preferences">
      <SwitchRow
        icon="images"
        title="Save captures to photo library"
        subtitle="Also puts a copy of each new photo there."
        isOn={settings.saveToLibrary}
        onChange={(isOn) => setSaveToLibrary(isOn).catch(showPhotoLibraryError)}
      />
      <SwitchRow
        icon="stats-chart"
        title="Anonymous usage statistics"
        subtitle="This version sends none, on or off."
        isOn={settings.analyticsEnabled}
        onChange={withErrorToast((analyticsEnabled) =>
          updateSettings(library, { analyticsEnabled }),
        )}
      />
    </RowGroup>
  );
}
