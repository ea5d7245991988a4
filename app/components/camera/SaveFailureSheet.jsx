import { Image } from "expo-image";
import { View } from "react-native";
import { useStore } from "zustand";
import { useLibrary } from "../../context/libraryContext";
import { describeSaveError } from "../../library/errorMessages";
import { ERROR_CODE } from "../../library/errors";
import { formatCount } from "../../utils/format";
import Sheet from "../overlays/Sheet";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import styles from "./SaveFailureSheet.styles";

export default function SaveFailureSheet() {
  const { captureQueue } = useLibrary();
  const { captures, error, isSaving } = useStore(captureQueue.store);
  if (!error) return null;
  return (
    <Sheet
      title={`${formatCount(captures.length, "photo")} waiting`}
      isDismissible={false}
      footer={
        <>
          <Button
            variant="primary"
            title="Retry"
            isDisabled={isSaving}
            onPress={captureQueue.retryCaptures}
          />
          <Button
            variant="danger"
            title="Discard"
            isDisabled={isSaving}
            onPress={captureQueue.discardCaptures}
          />
        </>
      }
    >
      <AppText variant="strong" tone="accent">
        {describeSaveError(error)}
      </AppText>
      {error.code === ERROR_CODE.STORAGE_FULL && (
        <AppText tone="muted">
          Free up some space without closing Tansu, then tap Retry.
        </AppText>
      )}
      <View style={styles.pictures}>
        {captures.map(({ id, picture }) => (
          <Image
            key={id}
            source={picture}
            cachePolicy="none"
            contentFit="contain"
            accessibilityLabel="Unsaved photo"
            style={styles.picture}
          />
        ))}
      </View>
    </Sheet>
  );
}
