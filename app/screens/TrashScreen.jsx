import { View } from "react-native";
import DaysLeftCaption from "../components/photos/DaysLeftCaption";
import ListTitleBar from "../components/photos/ListTitleBar";
import PhotoBrowser from "../components/photos/PhotoBrowser";
import TrashedPhotoSheet from "../components/photos/TrashedPhotoSheet";
import AppText from "../components/ui/AppText";
import Button from "../components/ui/Button";
import Screen from "../components/ui/Screen";
import StatusPanel from "../components/ui/StatusPanel";
import { useLibrary } from "../context/libraryContext";
import { openSheet } from "../context/sheetStore";
import { withErrorToast } from "../context/toastStore";
import useTrashActions from "../hooks/actions/useTrashActions";
import usePhotoPages from "../hooks/usePhotoPages";
import useSelection from "../hooks/useSelection";
import { listPhotoIds, TRASH_QUERY } from "../library/photoLists";
import { RETENTION_DAYS } from "../library/trash";
import styles from "./TrashScreen.styles";

const RETENTION_MESSAGE = `Deleted photos stay here for ${RETENTION_DAYS} days, in case you want them back.`;

export default function TrashScreen() {
  const library = useLibrary();
  const pages = usePhotoPages(TRASH_QUERY);
  const selection = useSelection();
  const { restoreSelection, confirmRestore, purgeSelection } =
    useTrashActions();

  const emptyTrash = withErrorToast(async () =>
    purgeSelection(await listPhotoIds(library, TRASH_QUERY), "Empty Trash"),
  );

  async function reviewPhoto(photo) {
    const choice = await openSheet(TrashedPhotoSheet, { photo });
    if (choice === "restore") restoreSelection([photo.id]);
    if (choice === "purge") purgeSelection([photo.id]);
  }

  const header = (
    <View style={styles.header}>
      <AppText variant="small" tone="muted">
        {RETENTION_MESSAGE}
      </AppText>
      <Button
        variant="danger"
        title="Empty Trash"
        isDisabled={selection.isSelecting}
        onPress={emptyTrash}
      />
    </View>
  );

  return (
    <Screen>
      <PhotoBrowser
        titleBar={
          <ListTitleBar title="Trash" pages={pages} selection={selection} />
        }
        pages={pages}
        selection={selection}
        selectionActions={[
          { title: "Restore", icon: "arrow-undo", runAction: confirmRestore },
          { title: "Delete now", icon: "trash", runAction: purgeSelection },
        ]}
        Caption={DaysLeftCaption}
        onOpenPhoto={reviewPhoto}
        header={pages.photos?.length > 0 ? header : null}
        emptyState={
          <StatusPanel
            icon="trash"
            title="Trash is empty"
            message={RETENTION_MESSAGE}
          />
        }
      />
    </Screen>
  );
}
