import { useNavigation } from "@react-navigation/native";
import { ScrollView, View } from "react-native";
import useImportPicker from "../../hooks/actions/useImportPicker";
import { RECENT_QUERY } from "../../library/photoLists";
import PhotoTile from "../photos/PhotoTile";
import Button from "../ui/Button";
import SectionTitle from "../ui/SectionTitle";
import StatusPanel from "../ui/StatusPanel";
import styles from "./HomeOverview.styles";
import ShortcutTile from "./ShortcutTile";

/** Everything on Home between the search field and the folder tiles. */
export default function HomeOverview({ summary, tileWidth }) {
  const { inbox, recentPhotos, starredCount, isEmpty } = summary;
  const { navigate } = useNavigation();
  const pickPhotos = useImportPicker();
  return (
    <View>
      {isEmpty && (
        <StatusPanel
          icon="file-tray-stacked"
          title="No photos yet"
          message="Photograph a receipt, label or letter, and find it later by any word printed on it."
        >
          <Button
            variant="primary"
            icon="camera"
            title="Take a photo"
            onPress={() => navigate("Camera")}
          />
          <Button icon="images" title="Import photos" onPress={pickPhotos} />
        </StatusPanel>
      )}
      {recentPhotos.length > 0 && (
        <>
          <SectionTitle>Recent</SectionTitle>
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            style={styles.strip}
            contentContainerStyle={styles.stripContent}
          >
            {recentPhotos.map((photo) => (
              <PhotoTile
                key={photo.id}
                photo={photo}
                onPress={() =>
                  navigate("PhotoDetail", {
                    photoId: photo.id,
                    query: RECENT_QUERY,
                  })
                }
                style={styles.recentTile}
              />
            ))}
          </ScrollView>
        </>
      )}
      <View style={styles.shortcuts}>
        <ShortcutTile
          hasBadge
          icon={inbox.icon}
          title={inbox.name}
          photoCount={inbox.photoCount}
          width={tileWidth}
          onPress={() => navigate("Folder", { folderId: inbox.id })}
        />
        <ShortcutTile
          icon="star"
          title="Starred"
          photoCount={starredCount}
          width={tileWidth}
          onPress={() => navigate("Starred")}
        />
      </View>
    </View>
  );
}
