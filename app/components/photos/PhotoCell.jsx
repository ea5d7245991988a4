import { View } from "react-native";
import { useStore } from "zustand";
import PhotoTile from "./PhotoTile";

/** A selectable tile above an optional `Caption` component. */
export default function PhotoCell({
  photo,
  width,
  selectionStore,
  Caption,
  onOpenPhoto,
}) {
  const isSelected = useStore(selectionStore, ({ selectedIds }) =>
    selectedIds?.has(photo.id),
  );
  return (
    <View style={{ width }}>
      <PhotoTile
        photo={photo}
        isSelected={isSelected}
        onPress={() => onOpenPhoto(photo)}
        onSelect={() => selectionStore.getState().togglePhoto(photo.id)}
      />
      {Caption && (
        <Caption photo={photo} isSelecting={isSelected !== undefined} />
      )}
    </View>
  );
}
