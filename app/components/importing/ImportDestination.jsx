import { useState } from "react";
import { FlatList, View } from "react-native";
import useFolderFilter from "../../hooks/useFolderFilter";
import useFolders from "../../hooks/useFolders";
import { formatCount } from "../../utils/format";
import FolderOption from "../folders/FolderOption";
import NewFolderRow from "../folders/NewFolderRow";
import Button from "../ui/Button";
import SectionTitle from "../ui/SectionTitle";
import TextField from "../ui/TextField";
import styles from "./ImportDestination.styles";

export default function ImportDestination({ assetCount, onConfirm }) {
  const folders = useFolders() ?? [];
  const { filterText, matchingFolders, fieldProps } = useFolderFilter(folders);
  const [chosenFolder, setChosenFolder] = useState(null);
  const destination = chosenFolder ?? folders.find(({ isInbox }) => isInbox);
  return (
    <>
      <FlatList
        data={matchingFolders}
        renderItem={({ item }) => (
          <FolderOption
            folder={item}
            isChecked={item.id === destination?.id}
            onPress={() => setChosenFolder(item)}
          />
        )}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <>
            <SectionTitle>Choose a folder</SectionTitle>
            {fieldProps && <TextField {...fieldProps} style={styles.filter} />}
          </>
        }
        ListFooterComponentStyle={styles.newFolder}
        ListFooterComponent={
          <NewFolderRow
            folders={folders}
            suggestedName={filterText}
            submitTitle="Create folder"
            onCreate={setChosenFolder}
          />
        }
      />
      <View style={styles.footer}>
        <Button
          variant="primary"
          title={`Import ${formatCount(assetCount, "photo")}`}
          isDisabled={!destination}
          onPress={() => onConfirm(destination)}
        />
      </View>
    </>
  );
}
