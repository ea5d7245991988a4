import useRecognitionProgress from "../../hooks/useRecognitionProgress";
import { formatCount } from "../../utils/format";
import AppText from "../ui/AppText";

export default function RecognitionStatus() {
  const { remainingCount } = useRecognitionProgress();
  if (remainingCount === 0) return null;
  return (
    <AppText variant="caption" tone="accent">
      Reading text… {formatCount(remainingCount, "photo")} left
    </AppText>
  );
}
