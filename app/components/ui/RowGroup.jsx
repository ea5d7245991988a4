import { Children } from "react";
import { View } from "react-native";
import styles from "./RowGroup.styles";
import SectionTitle from "./SectionTitle";

export default function RowGroup({ title, children }) {
  return (
    <View>
      <SectionTitle>{title}</SectionTitle>
      <View style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
      </View>
    </View>
  );
}
