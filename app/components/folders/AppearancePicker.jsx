import { View } from "react-native";
import { useDisplay } from "../../context/displayContext";
import { FOLDER_COLORS, FOLDER_ICONS } from "../../library/folderAppearance";
import { getFillColor, SIZES, SPACING } from "../../theme";
import Icon from "../ui/Icon";
import SectionTitle from "../ui/SectionTitle";
import Touchable from "../ui/Touchable";
import styles from "./AppearancePicker.styles";

export default function AppearancePicker({ icon, color, onChange }) {
  const { width } = useDisplay();
  // Both counts divide the icons into full rows.
  const iconColumnCount =
    width - 2 * SPACING.margin >= 8 * SIZES.touchTarget ? 8 : 5;
  const iconWidth = `${100 / iconColumnCount}%`;
  const checkedStyle = {
    borderColor: color,
    backgroundColor: getFillColor(color),
  };
  return (
    <View>
      <SectionTitle>Color</SectionTitle>
      <View role="radiogroup" aria-label="Color" style={styles.grid}>
        {Object.entries(FOLDER_COLORS).map(([value, label]) => (
          <Touchable
            key={value}
            role="radio"
            label={label}
            isChecked={value === color}
            onPress={() => onChange({ color: value })}
            style={[styles.cell, value === color && checkedStyle]}
          >
            <View style={[styles.swatch, { backgroundColor: value }]} />
          </Touchable>
        ))}
      </View>
      <SectionTitle>Icon</SectionTitle>
      <View role="radiogroup" aria-label="Icon" style={styles.grid}>
        {Object.entries(FOLDER_ICONS).map(([value, label]) => (
          <Touchable
            key={value}
            role="radio"
            label={label}
            isChecked={value === icon}
            onPress={() => onChange({ icon: value })}
            style={[
              styles.cell,
              { width: iconWidth },
              value === icon && checkedStyle,
            ]}
          >
            <Icon
              name={value}
              tone="muted"
              color={value === icon ? color : null}
            />
          </Touchable>
        ))}
      </View>
    </View>
  );
}
