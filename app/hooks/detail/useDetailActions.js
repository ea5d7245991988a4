import NoteSheet from "../../components/detail/NoteSheet";
import RotateSheet from "../../components/detail/RotateSheet";
import MenuSheet from "../../components/overlays/MenuSheet";
import { useLibrary } from "../../context/libraryContext";
import { openSheet } from "../../context/sheetStore";
import { showToast, withErrorToast } from "../../context/toastStore";
import { saveToPhotoLibrary } from "../../library/exporting/sharePhotos";
import { setNote } from "../../library/photos";
import { rotatePhoto } from "../../library/saving/rotatePhoto";
import retryOnRequest from "../actions/retryOnRequest";
import usePhotoActions from "../actions/usePhotoActions";
import usePhotoLibraryErrorToast from "../actions/usePhotoLibraryErrorToast";

export default function useDetailActions(photo, onDeleted) {
  const library = useLibrary();
  const { moveAction, shareAction, exportAction, starAction, deleteAction } =
    usePhotoActions();
  const showPhotoLibraryError = usePhotoLibraryErrorToast();
  const runOnPhoto = ({ runAction }) => runAction([photo.id]);

  async function editNote() {
    const note = await openSheet(NoteSheet, { initialNote: photo.note });
    if (note !== photo.note)
      await retryOnRequest(() => setNote(library, photo.id, note));
  }

  async function promptForRotation() {
    const rotation = await openSheet(RotateSheet, { photo });
    if (!rotation) return;
    showToast("Rotating…");
    await rotatePhoto(library, photo.id, rotation);
    showToast("Photo rotated");
  }

  async function deletePhoto() {
    if (await runOnPhoto(deleteAction)) onDeleted();
  }

  const saveCopy = () =>
    saveToPhotoLibrary(library, photo.id).then(
      () => showToast("Saved to your photo library"),
      showPhotoLibraryError,
    );

  const menuActions = [
    { title: "Edit note", icon: "create", onPress: editNote },
    {
      title: "Rotate",
      icon: "refresh",
      onPress: withErrorToast(promptForRotation),
    },
    { title: "Save to photo library", icon: "images", onPress: saveCopy },
  ];

  return {
    editNote,
    toggleStar: () => runOnPhoto(starAction),
    toolbarActions: [
      ...[moveAction, shareAction, exportAction].map((action) => ({
        ...action,
        onPress: () => runOnPhoto(action),
      })),
      { ...deleteAction, onPress: deletePhoto },
      {
        title: "More",
        icon: "ellipsis-horizontal",
        onPress: () =>
          openSheet(MenuSheet, { title: "More", actions: menuActions }),
      },
    ],
  };
}
