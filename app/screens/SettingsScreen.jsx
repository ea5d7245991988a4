import appConfig from "../../app.json";
import PreferenceGroup from "../components/settings/PreferenceGroup";
import RerunRecognitionRow from "../components/settings/RerunRecognitionRow";
import Icon from "../components/ui/Icon";
import ListRow from "../components/ui/ListRow";
import RowGroup from "../components/ui/RowGroup";
import Screen from "../components/ui/Screen";
import ScrollArea from "../components/ui/ScrollArea";
import Spinner from "../components/ui/Spinner";
import TitleBar from "../components/ui/TitleBar";
import useExport from "../hooks/actions/useExport";
import useLibraryQuery from "../hooks/useLibraryQuery";
import { EXPORT_SCOPE } from "../library/exporting/exportPhotos";
import { getStorageUsage } from "../library/photos";
import { getSettings } from "../library/settings";
import { SIZES } from "../theme";
import { formatByteCount, formatCount } from "../utils/format";

export default function SettingsScreen({ navigation }) {
  const settings = useLibraryQuery(["settings"], getSettings);
  const usage = useLibraryQuery(["storageUsage"], getStorageUsage);
  const { exportQuery } = useExport();
  return (
    <Screen>
      <TitleBar title="Settings" />
      {settings && usage ? (
        <ScrollArea>
          <PreferenceGroup settings={settings} />
          <RowGroup title="Library">
            <ListRow
              icon="server"
              title="Storage used"
              subtitle={formatCount(usage.photoCount, "photo")}
              value={formatByteCount(usage.byteCount)}
            />
            <ListRow
              icon="download"
              title="Export everything"
              subtitle="Your photos exist on this phone only. Export them to keep a copy."
              isDisabled={usage.photoCount === 0}
              onPress={() => exportQuery({}, EXPORT_SCOPE.LIBRARY)}
            />
            <RerunRecognitionRow />
          </RowGroup>
          <RowGroup title="About">
            <ListRow
              icon="lock-closed"
              title="Privacy"
              trailing={
                <Icon
                  name="chevron-forward"
                  size={SIZES.mediumIcon}
                  tone="muted"
                />
              }
              onPress={() => navigation.navigate("Privacy")}
            />
            <ListRow
              icon="information-circle"
              title="Version"
              value={appConfig.expo.version}
            />
          </RowGroup>
        </ScrollArea>
      ) : (
        <Spinner />
      )}
    </Screen>
  );
}
