import { getDaysLeft } from "../../library/trash";
import { formatCount } from "../../utils/format";
import AppText from "../ui/AppText";
import styles from "./DaysLeftCaption.styles";

const WARNING_DAY_COUNT = 3;

export default function DaysLeftCaption({ photo }) {
  const daysLeft = getDaysLeft(photo.deletedAt);
  return (
    <AppText
      variant="caption"
      tone={daysLeft <= WARNING_DAY_COUNT ? "danger" : "muted"}
      style={styles.caption}
    >
      {formatCount(daysLeft, "day")} left
    </AppText>
  );
}
