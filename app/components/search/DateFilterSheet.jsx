import { useState } from "react";
import { parseDatePhrase } from "../../search/datePhrases";
import {
  extendDayRange,
  formatDayRange,
  getDeviceDay,
  isSameRange,
} from "../../utils/dates";
import Sheet from "../overlays/Sheet";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import Chip from "../ui/Chip";
import ChipRow from "../ui/ChipRow";
import Calendar from "./Calendar";

const PRESETS = [
  "Today",
  "This week",
  "This month",
  "Last month",
  "This year",
  "Last year",
];

export default function DateFilterSheet({
  initialRange,
  onChange,
  closeSheet,
}) {
  const [range, setRange] = useState(initialRange);
  const today = getDeviceDay();

  function selectRange(dateRange) {
    setRange(dateRange);
    onChange({ dateRange });
  }

  function applyRange(dateRange) {
    selectRange(dateRange);
    closeSheet();
  }

  function renderPreset(title) {
    const [presetRange] = parseDatePhrase(title.toLowerCase(), today);
    return (
      <Chip
        key={title}
        role="radio"
        title={title}
        isChecked={isSameRange(range, presetRange)}
        onPress={() => applyRange(presetRange)}
      />
    );
  }

  return (
    <Sheet
      title="Date"
      accessory={
        range && (
          <Button
            variant="plain"
            title="Clear"
            onPress={() => applyRange(null)}
          />
        )
      }
      footer={<Button variant="primary" title="Done" onPress={closeSheet} />}
    >
      <ChipRow role="radiogroup" aria-label="Date presets">
        {PRESETS.map(renderPreset)}
      </ChipRow>
      <Calendar
        range={range}
        today={today}
        onSelectDay={(day) => selectRange(extendDayRange(range, day))}
      />
      <AppText variant="small" tone="muted">
        {range ? formatDayRange(range) : "Tap a first day, then a last one."}
      </AppText>
    </Sheet>
  );
}
