import { View } from "react-native";
import { useDisplay } from "../../context/displayContext";
import { FOLDER_COLORS, FOLDER_ICONS } from "../../library/folderAppearance";
import { getFillColor, SIZES, SPACING } from "../../theme";
import Icon from "../ui/Icon";
import SectionTitle from "../ui/SectionTitle";
import Touchable from "../ui/Touchable";
import styles from "./AppearancePicker.styles";

function OptionGrid({
  title,
  labels,
  selectedValue,
  tint,
  columnCount,
  renderOption,
  onSelect,
}) {
  const cellStyle = [styles.cell, { width: `${100 / columnCount}%` }];
  const checkedStyle = {
    borderColor: tint,
    backgroundColor: getFillColor(tint),
  };
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <View role="radiogroup" aria-label={title} style={styles.grid}>
        {Object.entries(labels).map(([value, label]) => (
          <Touchable
            key={value}
            role="radio"
            label={label}
            isChecked={value === selectedValue}
            onPress={() => onSelect(value)}
            style={[cellStyle, value === selectedValue && checkedStyle]}
          >
            {renderOption(value)}
          </Touchable>
        ))}
      </View>
    </>
  );
}

export default function AppearancePicker({ icon, color, onChange }) {
  const { width } = useDisplay();
  // Both counts divide the icons into full rows.
  const iconColumnCount =
    width - 2 * SPACING.margin >= 8 * SIZES.touchTarget ? 8 : 5;
  return (
    <View>
      <OptionGrid
        title="Color"
        labels={FOLDER_COLORS}
        selectedValue={color}
        tint={color}
        columnCount={5}
        renderOption={(value) => (
          <View style={[styles.swatch, { backgroundColor: value }]} />
        )}
        onSelect={(value) => onChange({ color: value })}
      />
      <OptionGrid
        title="Icon"
        labels={FOLDER_ICONS}
        selectedValue={icon}
        tint={color}
        columnCount={iconColumnCount}
        renderOption={(value) => (
          <Icon
            name={value}
            tone="muted"
            color={value === icon ? color : null}
          />
        )}
        onSelect={(value) => onChange({ icon: value })}
      />
    </View>
  );
}
