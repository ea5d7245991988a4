import { useState } from "react";
import { View } from "react-native";
import { useDisplay } from "../../context/displayContext";
import useFolders from "../../hooks/useFolders";
import { findMatchRanges, splitSpans } from "../../search/highlights";
import { SIZES } from "../../theme";
import FolderBadge from "../folders/FolderBadge";
import AppText from "../ui/AppText";
import HighlightedText from "../ui/HighlightedText";
import Icon from "../ui/Icon";
import IconButton from "../ui/IconButton";
import ScrollArea from "../ui/ScrollArea";
import Touchable from "../ui/Touchable";
import styles from "./PhotoInfo.styles";
import RecognizedTextCard from "./RecognizedTextCard";

const EXPANDED_HEIGHT_RATIO = 0.52;
const LARGE_TEXT_HEIGHT_RATIO = 0.42;

/** Has a fixed height, so that the photo does not resize on each swipe. */
export default function PhotoInfo({
  entry,
  prefixes,
  matchRanges,
  onEditNote,
  onTurnPage,
}) {
  const { photo, previous, next } = entry;
  const { height, isLargeText } = useDisplay();
  const folder = useFolders()?.find(({ id }) => id === photo.folderId);
  const [isExpanded, setIsExpanded] = useState(false);
  const collapsedHeight = isLargeText
    ? height * LARGE_TEXT_HEIGHT_RATIO
    : SIZES.photoInfo;

  return (
    <View
      style={{
        height: isExpanded ? height * EXPANDED_HEIGHT_RATIO : collapsedHeight,
      }}
    >
      <ScrollArea contentStyle={styles.content}>
        <View style={styles.folderRow}>
          {folder && <FolderBadge folder={folder} />}
          <AppText
            variant="strong"
            style={isLargeText ? styles.fullLine : styles.text}
          >
            {photo.folderName}
          </AppText>
          <IconButton
            icon="chevron-back"
            iconSize={SIZES.mediumIcon}
            tone="muted"
            label="Previous photo"
            isDisabled={!previous}
            onPress={() => onTurnPage(-1)}
          />
          <IconButton
            icon="chevron-forward"
            iconSize={SIZES.mediumIcon}
            tone="muted"
            label="Next photo"
            isDisabled={!next}
            onPress={() => onTurnPage(1)}
          />
        </View>
        <Touchable
          label={photo.note ? `Edit note: ${photo.note}` : "Add a note"}
          onPress={onEditNote}
          style={styles.note}
        >
          {photo.note ? (
            <HighlightedText
              spans={splitSpans(
                photo.note,
                findMatchRanges(photo.note, prefixes),
              )}
              style={styles.text}
            />
          ) : (
            <AppText tone="muted" style={styles.text}>
              Add a note
            </AppText>
          )}
          <Icon name="create" size={SIZES.mediumIcon} tone="muted" />
        </Touchable>
        <RecognizedTextCard
          photo={photo}
          matchRanges={matchRanges}
          isExpanded={isExpanded}
          onToggle={() => setIsExpanded(!isExpanded)}
        />
      </ScrollArea>
    </View>
  );
}
