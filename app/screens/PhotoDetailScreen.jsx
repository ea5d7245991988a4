import { useState } from "react";
import { View } from "react-native";
import PhotoInfo from "../components/detail/PhotoInfo";
import PhotoPager from "../components/detail/PhotoPager";
import IconButton from "../components/ui/IconButton";
import Screen from "../components/ui/Screen";
import Spinner from "../components/ui/Spinner";
import StatusPanel from "../components/ui/StatusPanel";
import TitleBar from "../components/ui/TitleBar";
import Toolbar from "../components/ui/Toolbar";
import useDetailActions from "../hooks/detail/useDetailActions";
import usePhotoInList from "../hooks/detail/usePhotoInList";
import { findMatchRanges } from "../search/highlights";
import { parseTextQuery } from "../search/textQuery";
import { formatDay } from "../utils/dates";
import { formatInteger } from "../utils/format";
import styles from "./PhotoDetailScreen.styles";

export default function PhotoDetailScreen({ navigation, route }) {
  const { query, photoId } = route.params;
  const { entry, turnPage } = usePhotoInList(query, photoId);
  const [viewport, setViewport] = useState(null);
  const leaveDeletedPhoto = () =>
    turnPage(1) || turnPage(-1) || navigation.goBack();
  const { editNote, toggleStar, toolbarActions } = useDetailActions(
    entry?.photo,
    leaveDeletedPhoto,
  );

  if (!entry) {
    return (
      <Screen>
        <TitleBar />
        {entry === null ? (
          <StatusPanel icon="trash" title="This photo was deleted" />
        ) : (
          <Spinner />
        )}
      </Screen>
    );
  }

  const { photo, position, totalCount } = entry;
  const { prefixes } = parseTextQuery(query.text);
  const matchRanges = findMatchRanges(photo.ocrText, prefixes);
  return (
    <Screen>
      <TitleBar
        isCentered
        title={formatDay(photo.capturedDay)}
        subtitle={
          position &&
          `${formatInteger(position)} of ${formatInteger(totalCount)}`
        }
      >
        <IconButton
          icon="star"
          label="Star"
          isChecked={Boolean(photo.starred)}
          onPress={toggleStar}
        />
      </TitleBar>
      <View
        style={styles.viewport}
        onLayout={({ nativeEvent: { layout } }) =>
          setViewport({ width: layout.width, height: layout.height })
        }
      >
        {viewport && (
          <PhotoPager
            entry={entry}
            viewport={viewport}
            matchRanges={matchRanges}
            onTurnPage={turnPage}
          />
        )}
      </View>
      <PhotoInfo
        entry={entry}
        prefixes={prefixes}
        matchRanges={matchRanges}
        onEditNote={editNote}
        onTurnPage={turnPage}
      />
      <Toolbar actions={toolbarActions} />
    </Screen>
  );
}
