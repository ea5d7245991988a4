import { useLibrary } from "../../context/libraryContext";
import { withErrorToast } from "../../context/toastStore";
import { toggleStarred } from "../../library/photos";
import useExport from "./useExport";
import useMove from "./useMove";
import useShare from "./useShare";
import useTrashActions from "./useTrashActions";

/** Returns the actions that apply to one photo or to a selection. */
export default function usePhotoActions() {
  const library = useLibrary();
  const { moveSelection } = useMove();
  const { exportSelection } = useExport();
  const { trashSelection } = useTrashActions();
  const shareSelection = useShare();
  const starSelection = withErrorToast(async (photoIds) => {
    await toggleStarred(library, photoIds);
    return true;
  });
  return {
    moveAction: {
      title: "Move",
      icon: "folder-open",
      runAction: moveSelection,
    },
    shareAction: { title: "Share", icon: "share", runAction: shareSelection },
    exportAction: {
      title: "Export",
      icon: "download",
      runAction: exportSelection,
    },
    starAction: { title: "Star", icon: "star", runAction: starSelection },
    deleteAction: { title: "Delete", icon: "trash", runAction: trashSelection },
  };
}
