import { getRecognitionProgress } from "../library/recognition/queue";
import useLibraryQuery from "./useLibraryQuery";

const NO_PROGRESS = { remainingCount: 0, totalCount: 0 };

export default function useRecognitionProgress() {
  return (
    useLibraryQuery(["recognitionProgress"], getRecognitionProgress) ??
    NO_PROGRESS
  );
}
