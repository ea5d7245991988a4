import { formatDay } from "../../utils/dates";
import Sheet from "../overlays/Sheet";
import Button from "../ui/Button";
import StoredImage from "../ui/StoredImage";
import styles from "./TrashedPhotoSheet.styles";

/** Closes with "restore" or "purge". */
export default function TrashedPhotoSheet({ photo, closeSheet }) {
  return (
    <Sheet
      title={formatDay(photo.capturedDay)}
      footer={
        <>
          <Button
            variant="primary"
            icon="arrow-undo"
            title={`Restore to ${photo.folderName}`}
            onPress={() => closeSheet("restore")}
          />
          <Button
            variant="danger"
            title="Delete now"
            onPress={() => closeSheet("purge")}
          />
        </>
      }
    >
      <StoredImage
        path={photo.fileUri}
        contentFit="contain"
        style={styles.preview}
      />
    </Sheet>
  );
}
