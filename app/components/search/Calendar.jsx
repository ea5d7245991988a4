import { useState } from "react";
import { View } from "react-native";
import { COMPACT_MAX_SCALE, SIZES } from "../../theme";
import { DAY_FORMAT, formatDay, parseDay } from "../../utils/dates";
import AppText from "../ui/AppText";
import IconButton from "../ui/IconButton";
import Touchable from "../ui/Touchable";
import styles from "./Calendar.styles";

const WEEKDAY_INITIALS = ["S", "M", "T", "W", "T", "F", "S"];
// Always six weeks, so that the arrows do not move between months.
const CELL_COUNT = 42;

export default function Calendar({ range, today, onSelectDay }) {
  const [month, setMonth] = useState(() =>
    parseDay(range?.firstDay ?? today).startOf("month"),
  );

  const renderArrow = (icon, label, monthCount) => (
    <IconButton
      icon={icon}
      iconSize={SIZES.mediumIcon}
      tone="muted"
      label={label}
      onPress={() => setMonth(month.add(monthCount, "month"))}
    />
  );

  function renderCell(_, index) {
    const date = month.startOf("week").add(index, "day");
    if (!date.isSame(month, "month"))
      return <View key={index} style={styles.cell} />;
    const day = date.format(DAY_FORMAT);
    const isInRange = day >= range?.firstDay && day <= range.lastDay;
    const isEndpoint = day === range?.firstDay || day === range?.lastDay;
    const restingTone = day === today ? "accent" : "text";
    return (
      <Touchable
        key={index}
        role="checkbox"
        label={formatDay(day)}
        isChecked={isInRange}
        onPress={() => onSelectDay(day)}
        style={[
          styles.cell,
          isInRange && styles.inRange,
          isEndpoint && styles.endpoint,
        ]}
      >
        <AppText
          tone={isEndpoint ? "onAccent" : restingTone}
          maxScale={COMPACT_MAX_SCALE}
        >
          {date.date()}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View style={styles.calendar}>
      <View style={styles.monthRow}>
        {renderArrow("play-back", "Previous year", -12)}
        {renderArrow("chevron-back", "Previous month", -1)}
        <AppText
          variant="strong"
          maxScale={COMPACT_MAX_SCALE}
          aria-live="polite"
          style={styles.monthName}
        >
          {month.format("MMMM YYYY")}
        </AppText>
        {renderArrow("chevron-forward", "Next month", 1)}
        {renderArrow("play-forward", "Next year", 12)}
      </View>
      <View aria-hidden style={styles.grid}>
        {WEEKDAY_INITIALS.map((initial, index) => (
          <AppText
            key={index}
            variant="caption"
            tone="muted"
            maxScale={COMPACT_MAX_SCALE}
            style={styles.weekday}
          >
            {initial}
          </AppText>
        ))}
      </View>
      <View style={styles.grid}>
        {Array.from({ length: CELL_COUNT }, renderCell)}
      </View>
    </View>
  );
}
