import usePhotoActions from "../../hooks/actions/usePhotoActions";
import PhotoGrid from "./PhotoGrid";
import SelectionTitleBar from "./SelectionTitleBar";
import SelectionToolbar from "./SelectionToolbar";

/** A grid whose `titleBar` gives way to the selection controls in select mode. */
export default function PhotoBrowser({
  titleBar,
  pages,
  selection,
  selectionActions,
  ...gridProps
}) {
  const photoActions = usePhotoActions();
  const { selectionStore, isSelecting } = selection;
  return (
    <>
      {isSelecting ? (
        <SelectionTitleBar
          selectionStore={selectionStore}
          firstPage={pages.firstPage}
        />
      ) : (
        titleBar
      )}
      <PhotoGrid pages={pages} selectionStore={selectionStore} {...gridProps} />
      {isSelecting && (
        <SelectionToolbar
          selectionStore={selectionStore}
          actions={selectionActions ?? Object.values(photoActions)}
        />
      )}
    </>
  );
}
