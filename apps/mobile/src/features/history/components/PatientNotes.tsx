import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../../../components/primitives/AppText";
import { Icon } from "../../../components/primitives/Icon";
import { Touchable } from "../../../components/primitives/Touchable";
import { spacing } from "../../../theme";

/** Longer notes collapse, so that they cannot push the current medicines off the screen. */
const MAX_SHORT_NOTES_LENGTH = 90;

type Props = { notes: string };

export function PatientNotes({ notes }: Props): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  if (notes.length <= MAX_SHORT_NOTES_LENGTH && notes.split("\n").length <= 2) {
    return (
      <AppText variant="secondary" color="text">
        {notes}
      </AppText>
    );
  }
  return (
    <Touchable
      role="button"
      label={notes}
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      style={styles.row}
    >
      <AppText
        variant="secondary"
        color="text"
        numberOfLines={isExpanded ? undefined : 2}
        style={styles.text}
      >
        {notes}
      </AppText>
      <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  text: { flex: 1 },
});
