import { useStore } from "zustand";
import { useLibrary } from "../../context/libraryContext";
import { withErrorToast } from "../../context/toastStore";
import useAnnouncement from "../../hooks/useAnnouncement";
import { listPhotoIds } from "../../library/photoLists";
import { formatInteger } from "../../utils/format";
import IconButton from "../ui/IconButton";
import TitleBar from "../ui/TitleBar";
import SelectButton from "./SelectButton";

export default function SelectionTitleBar({ selectionStore, firstPage }) {
  const library = useLibrary();
  const { selectedIds, selectPhotos, endSelection } = useStore(selectionStore);
  const title = `${formatInteger(selectedIds.size)} selected`;
  const isAllSelected = selectedIds.size === firstPage.totalCount;
  useAnnouncement(title);

  const toggleAll = withErrorToast(async () =>
    selectPhotos(
      isAllSelected ? [] : await listPhotoIds(library, firstPage.query),
    ),
  );

  return (
    <TitleBar
      title={title}
      leading={
        <IconButton
          icon="close"
          label="Cancel selection"
          onPress={endSelection}
        />
      }
    >
      <SelectButton
        title={isAllSelected ? "Select none" : "Select all"}
        onPress={toggleAll}
      />
    </TitleBar>
  );
}
