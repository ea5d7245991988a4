import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useEffect, useRef } from "react";
import { Keyboard, View } from "react-native";
import useGridLayout from "../../hooks/useGridLayout";
import { SIZES } from "../../theme";
import { buildGridRows } from "../../utils/gridRows";
import SectionTitle from "../ui/SectionTitle";
import Spinner from "../ui/Spinner";
import PhotoCell from "./PhotoCell";
import styles from "./PhotoGrid.styles";

/** Shows `pages` of usePhotoPages. A tap opens Photo Detail by default. */
export default function PhotoGrid({
  pages,
  selectionStore,
  getDay,
  minTileWidth = SIZES.smallTile,
  Caption,
  header,
  emptyState,
  onOpenPhoto,
}) {
  const navigation = useNavigation();
  const listRef = useRef(null);
  const { columnCount, tileWidth } = useGridLayout(minTileWidth);
  const { photos, firstPage, loadNextPage } = pages;
  const query = firstPage?.query;
  const queryKey = JSON.stringify(query);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [queryKey]);

  function openDetail(photo) {
    Keyboard.dismiss();
    navigation.navigate("PhotoDetail", { photoId: photo.id, query });
  }

  const renderRow = ({ item }) =>
    item.title ? (
      <SectionTitle>{item.title}</SectionTitle>
    ) : (
      <View style={styles.row}>
        {item.photos.map((photo, columnIndex) => (
          // Keyed by column, so that FlashList can recycle the row's views.
          <PhotoCell
            key={columnIndex}
            photo={photo}
            width={tileWidth}
            selectionStore={selectionStore}
            Caption={Caption}
            onOpenPhoto={onOpenPhoto ?? openDetail}
          />
        ))}
      </View>
    );

  return (
    <FlashList
      ref={listRef}
      tabIndex={0}
      data={buildGridRows(photos ?? [], columnCount, getDay)}
      renderItem={renderRow}
      keyExtractor={({ key }) => key}
      getItemType={({ title }) => (title ? "title" : "row")}
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
      // When enabled, it keeps newly added photos above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <View style={styles.empty}>{photos ? emptyState : <Spinner />}</View>
      }
    />
  );
}
