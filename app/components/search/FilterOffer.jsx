import { SIZES } from "../../theme";
import { formatCount } from "../../utils/format";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import Touchable from "../ui/Touchable";
import styles from "./FilterOffer.styles";

/** `isApplied` is true if the results already show this offer's photos. */
export default function FilterOffer({ offer, isApplied, onPress }) {
  const { label, isSingleDay, photoCount, query } = offer;
  const phrase = [
    isApplied && "showing",
    query.text ? `“${query.text}”` : isApplied && "photos",
    isSingleDay ? "on" : "in",
    isApplied ? label : `${label}, ${formatCount(photoCount, "photo")}`,
  ]
    .filter(Boolean)
    .join(" ");
  const title = phrase[0].toUpperCase() + phrase.slice(1);
  return (
    <Touchable
      label={title}
      accessibilityHint="Turns these words into filters"
      onPress={onPress}
      style={[styles.offer, isApplied && styles.applied]}
    >
      <Icon name="funnel" size={SIZES.smallIcon} tone="accent" />
      <AppText variant="small" style={styles.title}>
        {title}
      </AppText>
      <Icon name="chevron-forward" size={SIZES.smallIcon} tone="muted" />
    </Touchable>
  );
}
