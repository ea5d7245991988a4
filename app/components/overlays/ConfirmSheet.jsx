import AppText from "../ui/AppText";
import Button from "../ui/Button";
import Sheet from "./Sheet";

/** Closes with true if the user confirms. */
export default function ConfirmSheet({
  title,
  message,
  confirmTitle,
  cancelTitle = "Cancel",
  variant = "danger",
  closeSheet,
}) {
  return (
    <Sheet
      title={title}
      footer={
        <>
          <Button
            variant={variant}
            title={confirmTitle}
            onPress={() => closeSheet(true)}
          />
          <Button title={cancelTitle} onPress={closeSheet} />
        </>
      }
    >
      <AppText tone="muted">{message}</AppText>
    </Sheet>
  );
}
