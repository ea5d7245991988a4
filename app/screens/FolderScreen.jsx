import { useState } from "react";
import FolderMenuButton from "../components/folders/FolderMenuButton";
import FileCaption from "../components/photos/FileCaption";
import ListTitleBar from "../components/photos/ListTitleBar";
import PhotoBrowser from "../components/photos/PhotoBrowser";
import Button from "../components/ui/Button";
import Chip from "../components/ui/Chip";
import ChipRow from "../components/ui/ChipRow";
import Screen from "../components/ui/Screen";
import StatusPanel from "../components/ui/StatusPanel";
import useFolders from "../hooks/useFolders";
import usePhotoPages from "../hooks/usePhotoPages";
import useSelection from "../hooks/useSelection";
import { INBOX_ID } from "../library/schema";
import { getDeviceDay } from "../utils/dates";

const SORT_OPTIONS = [
  { title: "Capture date", sortBy: null },
  { title: "Added date", sortBy: "addedAt" },
];

const getCapturedDay = ({ capturedDay }) => capturedDay;
const getAddedDay = ({ addedAt }) => getDeviceDay(addedAt);

/** Shows any folder; the Inbox adds a File button under each photo. */
export default function FolderScreen({ navigation, route }) {
  const { folderId } = route.params;
  const isInbox = folderId === INBOX_ID;
  const folder = useFolders()?.find(({ id }) => id === folderId);
  const [sortBy, setSortBy] = useState(null);
  const pages = usePhotoPages({ folderIds: [folderId], sortBy });
  const selection = useSelection();

  const sortToggle = (
    <ChipRow role="radiogroup" aria-label="Sort by">
      {SORT_OPTIONS.map((option) => (
        <Chip
          key={option.title}
          role="radio"
          title={option.title}
          isChecked={option.sortBy === sortBy}
          onPress={() => setSortBy(option.sortBy)}
        />
      ))}
    </ChipRow>
  );

  return (
    <Screen>
      <PhotoBrowser
        titleBar={
          <ListTitleBar
            title={folder?.name}
            pages={pages}
            selection={selection}
          >
            {folder && <FolderMenuButton folder={folder} />}
          </ListTitleBar>
        }
        pages={pages}
        selection={selection}
        getDay={pages.firstPage?.query.sortBy ? getAddedDay : getCapturedDay}
        Caption={isInbox ? FileCaption : null}
        header={pages.photos?.length > 0 ? sortToggle : null}
        emptyState={
          <StatusPanel
            icon={folder?.icon ?? "folder"}
            title="No photos in this folder."
            message={
              isInbox
                ? "Quick-saved photos wait here until you file them."
                : "Take one, or move some here from another folder."
            }
          >
            <Button
              icon="camera"
              title="Take a photo"
              onPress={() => navigation.navigate("Camera")}
            />
          </StatusPanel>
        }
      />
    </Screen>
  );
}
