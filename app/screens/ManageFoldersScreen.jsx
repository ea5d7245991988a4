import { View } from "react-native";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import Sortable from "react-native-sortables";
import FolderBadge from "../components/folders/FolderBadge";
import ManagedFolderRow from "../components/folders/ManagedFolderRow";
import AppText from "../components/ui/AppText";
import Button from "../components/ui/Button";
import ListRow from "../components/ui/ListRow";
import Screen from "../components/ui/Screen";
import Spinner from "../components/ui/Spinner";
import TitleBar from "../components/ui/TitleBar";
import { useLibrary } from "../context/libraryContext";
import { withErrorToast } from "../context/toastStore";
import useAddFolder from "../hooks/actions/useAddFolder";
import useFolders from "../hooks/useFolders";
import { reorderFolders } from "../library/folders";
import { SIZES, SPACING } from "../theme";
import { getIds } from "../utils/collections";
import { formatCount } from "../utils/format";
import styles from "./ManageFoldersScreen.styles";

export default function ManageFoldersScreen() {
  const library = useLibrary();
  const [inbox, ...folders] = useFolders() ?? [];
  const addFolder = useAddFolder(folders);
  const scrollRef = useAnimatedRef();

  const moveFolder = withErrorToast((fromIndex, toIndex) => {
    const folderIds = getIds(folders);
    const [movedId] = folderIds.splice(fromIndex, 1);
    folderIds.splice(toIndex, 0, movedId);
    return reorderFolders(library, folderIds);
  });

  return (
    <Screen>
      <TitleBar title="Manage Folders" />
      {inbox ? (
        <Animated.ScrollView
          ref={scrollRef}
          tabIndex={0}
          contentContainerStyle={styles.list}
        >
          <ListRow
            leading={<FolderBadge folder={inbox} />}
            title={inbox.name}
            subtitle={formatCount(inbox.photoCount, "photo")}
            value="Pinned"
            style={styles.inbox}
          />
          <Sortable.Grid
            data={folders}
            renderItem={({ item, index }) => (
              <ManagedFolderRow
                folder={item}
                onMoveUp={index > 0 ? () => moveFolder(index, index - 1) : null}
                onMoveDown={
                  index < folders.length - 1
                    ? () => moveFolder(index, index + 1)
                    : null
                }
              />
            )}
            onDragEnd={({ fromIndex, toIndex }) =>
              moveFolder(fromIndex, toIndex)
            }
            customHandle
            dragActivationDelay={0}
            // The default cancels a drag that starts moving at once.
            dragActivationFailOffset={SIZES.touchTarget}
            activeItemScale={1.02}
            overDrag="vertical"
            rowGap={SPACING.gap}
            scrollableRef={scrollRef}
          />
          <AppText variant="caption" tone="muted" style={styles.hint}>
            {folders.length > 0
              ? "Hidden folders stay off Home, and their photos can still be found by search."
              : "Add a folder for each kind of thing you keep: receipts, the house, school."}
          </AppText>
        </Animated.ScrollView>
      ) : (
        <Spinner />
      )}
      <View style={styles.footer}>
        <Button
          variant="primary"
          icon="add"
          title="Add folder"
          onPress={addFolder}
        />
      </View>
    </Screen>
  );
}
