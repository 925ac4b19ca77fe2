import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useIsNarrowLayout } from "../../../components/layout/useIsNarrowLayout";
import { AppText } from "../../../components/primitives/AppText";
import { Icon } from "../../../components/primitives/Icon";
import { Row } from "../../../components/primitives/Row";
import { Touchable } from "../../../components/primitives/Touchable";
import { colors, radii, spacing } from "../../../theme";

/** One record's text for the detail. `title` names the record to a screen reader. */
export type ComparedCell<Choice> = { choice: Choice; title: string; text: string };

type Props<Choice> = {
  label: string;
  cells: ComparedCell<Choice>[];
  /** Undefined for a difference that the user has yet to decide. */
  choice?: Choice;
  /** The choice that keeps both texts, where there is one. */
  bothChoice?: Choice;
  /** Without it, the row offers no choice. */
  onChoose?: (choice: Choice) => void;
};

export function ComparedDetailRow<Choice extends string>({
  label,
  cells,
  choice: selectedChoice,
  bothChoice,
  onChoose,
}: Props<Choice>): ReactElement {
  const { t } = useTranslation("patients");
  const isNarrow = useIsNarrowLayout();
  const emptyText = t("comparison.emptyValue");

  function renderOption(choice: Choice, text: string, title?: string): ReactElement {
    const isSelected = choice === selectedChoice;
    const isCell = choice !== bothChoice;
    const isStacked = isCell && isNarrow;
    return (
      <Touchable
        key={choice}
        role="radio"
        label={title ? `${title}: ${text}` : text}
        aria-checked={isSelected}
        onPress={() => onChoose?.(choice)}
        style={[
          styles.option,
          isCell && styles.cell,
          isStacked && styles.stacked,
          isSelected && styles.selected,
        ]}
      >
        <Icon
          name={isSelected ? "radio-button-on" : "radio-button-off"}
          color={isSelected ? "primary" : "textSecondary"}
          size={18}
        />
        <AppText variant="label" color="text" style={!isStacked && styles.cell}>
          {text}
        </AppText>
      </Touchable>
    );
  }

  if (!onChoose) {
    return (
      <View style={styles.detail}>
        <AppText variant="secondary">{label}</AppText>
        <Row alignTop>
          {cells.map(({ choice, text }) => (
            <AppText key={choice} variant="label" color="text" style={styles.cell}>
              {text || emptyText}
            </AppText>
          ))}
        </Row>
      </View>
    );
  }
  return (
    <View role="radiogroup" aria-label={label} style={styles.detail}>
      <AppText variant="secondary" color={selectedChoice ? "textSecondary" : "warning"}>
        {selectedChoice ? label : t("comparison.chooseOne", { label })}
      </AppText>
      <Row style={styles.options}>
        {cells.map(({ choice, text, title }) => renderOption(choice, text || emptyText, title))}
      </Row>
      {bothChoice && renderOption(bothChoice, t("comparison.keepBoth"))}
    </View>
  );
}

const styles = StyleSheet.create({
  detail: {
    gap: spacing.xs,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
  },
  options: { alignItems: "stretch" },
  cell: { flex: 1, minWidth: 0 },
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    padding: spacing.xs,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.control,
  },
  // Beside the mark, half of a narrow screen would break a long word.
  stacked: { flexDirection: "column", alignItems: "stretch", gap: spacing.xxs },
  selected: { backgroundColor: colors.primaryTint, borderColor: colors.primary },
});
