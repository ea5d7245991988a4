import TextField from "../ui/TextField";

/** Has no `maxLength`, which counts UTF-16 units and could split an emoji. */
export default function FolderNameField({
  name,
  onChangeName,
  submission,
  ...props
}) {
  function handleChange(text) {
    submission.clearError();
    onChangeName(text);
  }
  return (
    <TextField
      label="Folder name"
      value={name}
      onChangeText={handleChange}
      errorMessage={submission.errorMessage}
      returnKeyType="done"
      submitBehavior="submit"
      onSubmitEditing={submission.submitForm}
      {...props}
    />
  );
}
