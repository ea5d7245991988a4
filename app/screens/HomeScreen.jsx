import { FlashList } from "@shopify/flash-list";
import { LinearGradient } from "expo-linear-gradient";
import { View } from "react-native";
import CaptureButton from "../components/camera/CaptureButton";
import FolderTile from "../components/home/FolderTile";
import HomeHeader from "../components/home/HomeHeader";
import HomeOverview from "../components/home/HomeOverview";
import Button from "../components/ui/Button";
import Screen from "../components/ui/Screen";
import SectionTitle from "../components/ui/SectionTitle";
import Spinner from "../components/ui/Spinner";
import { useDisplay } from "../context/displayContext";
import useAddFolder from "../hooks/actions/useAddFolder";
import useGridLayout from "../hooks/useGridLayout";
import useInterruptedPick from "../hooks/useInterruptedPick";
import useLibraryQuery from "../hooks/useLibraryQuery";
import { getHomeSummary } from "../library/homeSummary";
import { COLORS, SIZES } from "../theme";
import { chunkItems } from "../utils/collections";
import styles from "./HomeScreen.styles";

export default function HomeScreen({ navigation }) {
  const summary = useLibraryQuery(["homeSummary"], getHomeSummary);
  const folders = summary?.folders ?? [];
  const addFolder = useAddFolder(folders);
  const { columnCount, tileWidth } = useGridLayout(SIZES.largeTile);
  const { isLargeText } = useDisplay();
  useInterruptedPick();

  const renderRow = ({ item }) => (
    <View style={styles.row}>
      {item.map((folder, columnIndex) => (
        <FolderTile
          key={columnIndex}
          folder={folder}
          width={tileWidth}
          onPress={() => navigation.navigate("Folder", { folderId: folder.id })}
        />
      ))}
    </View>
  );

  return (
    <Screen>
      <HomeHeader />
      <View style={styles.body}>
        {summary ? (
          <FlashList
            data={chunkItems(folders, columnCount)}
            renderItem={renderRow}
            keyExtractor={([folder]) => folder.id}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={
              isLargeText ? styles.content : styles.contentUnderButton
            }
            ListHeaderComponent={
              <>
                <HomeOverview summary={summary} tileWidth={tileWidth} />
                <SectionTitle>Folders</SectionTitle>
              </>
            }
            ListEmptyComponent={
              <Button icon="add" title="Add folder" onPress={addFolder} />
            }
          />
        ) : (
          <Spinner />
        )}
        {!isLargeText && (
          <LinearGradient
            colors={[COLORS.transparent, COLORS.background]}
            style={styles.fade}
          />
        )}
        <CaptureButton
          icon="camera"
          label="Open camera"
          onPress={() => navigation.navigate("Camera")}
          style={isLargeText ? styles.dockedButton : styles.floatingButton}
        />
      </View>
    </Screen>
  );
}
