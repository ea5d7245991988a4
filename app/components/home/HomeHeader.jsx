import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { useDisplay } from "../../context/displayContext";
import { openSheet } from "../../context/sheetStore";
import useImportPicker from "../../hooks/actions/useImportPicker";
import { SIZES } from "../../theme";
import MenuSheet from "../overlays/MenuSheet";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import IconButton from "../ui/IconButton";
import Touchable from "../ui/Touchable";
import styles from "./HomeHeader.styles";

const SEARCH_LABEL = "Search text, notes, folders, dates";

export default function HomeHeader() {
  const { navigate } = useNavigation();
  const { isLargeText } = useDisplay();
  const pickPhotos = useImportPicker();
  const actions = [
    { title: "Import", icon: "images", onPress: pickPhotos },
    {
      title: "Manage Folders",
      icon: "folder-open",
      onPress: () => navigate("ManageFolders"),
    },
    { title: "Trash", icon: "trash", onPress: () => navigate("Trash") },
    {
      title: "Settings",
      icon: "settings",
      onPress: () => navigate("Settings"),
    },
  ];
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="largeTitle">
          Tansu
        </AppText>
        <IconButton
          icon="ellipsis-horizontal"
          label="Menu"
          onPress={() => openSheet(MenuSheet, { title: "Menu", actions })}
          style={styles.menuButton}
        />
      </View>
      <Touchable
        label={SEARCH_LABEL}
        onPress={() => navigate("Search")}
        style={styles.searchField}
      >
        <Icon name="search" size={SIZES.mediumIcon} tone="muted" />
        <AppText tone="muted" style={styles.placeholder}>
          {isLargeText ? "Search" : SEARCH_LABEL}
        </AppText>
      </Touchable>
    </View>
  );
}
