import AppText from "./AppText";
import styles from "./SectionTitle.styles";

export default function SectionTitle({ children }) {
  return (
    <AppText role="heading" variant="heading" tone="muted" style={styles.title}>
      {children}
    </AppText>
  );
}
