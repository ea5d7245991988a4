import ListTitleBar from "../components/photos/ListTitleBar";
import PhotoBrowser from "../components/photos/PhotoBrowser";
import Screen from "../components/ui/Screen";
import StatusPanel from "../components/ui/StatusPanel";
import usePhotoPages from "../hooks/usePhotoPages";
import useSelection from "../hooks/useSelection";
import { STARRED_QUERY } from "../library/photoLists";

export default function StarredScreen() {
  const pages = usePhotoPages(STARRED_QUERY);
  const selection = useSelection();
  return (
    <Screen>
      <PhotoBrowser
        titleBar={
          <ListTitleBar title="Starred" pages={pages} selection={selection} />
        }
        pages={pages}
        selection={selection}
        getDay={({ capturedDay }) => capturedDay}
        emptyState={
          <StatusPanel
            icon="star"
            title="No starred photos"
            message="Tap the star on a photo you need often, and it will be here."
          />
        }
      />
    </Screen>
  );
}
