import { View } from "react-native";
import { useLibrary } from "../../context/libraryContext";
import { withErrorToast } from "../../context/toastStore";
import useRecognitionProgress from "../../hooks/useRecognitionProgress";
import { rerunRecognition } from "../../library/recognition/queue";
import { formatInteger } from "../../utils/format";
import ListRow from "../ui/ListRow";
import ProgressBar from "../ui/ProgressBar";
import styles from "./RerunRecognitionRow.styles";

export default function RerunRecognitionRow() {
  const library = useLibrary();
  const { remainingCount, totalCount } = useRecognitionProgress();
  const completedCount = totalCount - remainingCount;
  return (
    <>
      <ListRow
        icon="scan"
        title="Re-run text recognition"
        subtitle={
          remainingCount > 0
            ? `Reading text… ${formatInteger(completedCount)} of ${formatInteger(totalCount)}`
            : "Reads every photo again. Search keeps working."
        }
        isDisabled={totalCount === 0}
        onPress={withErrorToast(() => rerunRecognition(library))}
      />
      {remainingCount > 0 && (
        <View style={styles.progress}>
          <ProgressBar
            label="Text recognition progress"
            completedCount={completedCount}
            totalCount={totalCount}
          />
        </View>
      )}
    </>
  );
}
