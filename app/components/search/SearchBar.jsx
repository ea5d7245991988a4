import { useNavigation } from "@react-navigation/native";
import { useRef } from "react";
import { View } from "react-native";
import { useDisplay } from "../../context/displayContext";
import { MAX_QUERY_LENGTH } from "../../search/textQuery";
import { SIZES } from "../../theme";
import IconButton from "../ui/IconButton";
import TextField from "../ui/TextField";
import styles from "./SearchBar.styles";

export default function SearchBar({ text, onChangeText }) {
  const navigation = useNavigation();
  const { isLargeText } = useDisplay();
  const inputRef = useRef(null);

  function clearText() {
    onChangeText("");
    inputRef.current.focus();
  }

  return (
    <View style={styles.bar}>
      <IconButton
        icon="chevron-back"
        label="Back"
        onPress={navigation.goBack}
      />
      <TextField
        ref={inputRef}
        role="searchbox"
        label="Search"
        placeholder={isLargeText ? "Search" : "Text, notes, folders, dates"}
        icon="search"
        iconTone="accent"
        value={text}
        onChangeText={onChangeText}
        maxLength={MAX_QUERY_LENGTH}
        autoFocus={text === ""}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        trailing={
          text !== "" && (
            <IconButton
              icon="close-circle"
              iconSize={SIZES.mediumIcon}
              tone="muted"
              label="Clear search"
              onPress={clearText}
            />
          )
        }
        style={styles.field}
      />
    </View>
  );
}
