import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/primitives/AppText";
import { Icon } from "../../../components/primitives/Icon";
import { Row } from "../../../components/primitives/Row";
import { Touchable } from "../../../components/primitives/Touchable";
import { colors, radii, spacing } from "../../../theme";
import type { Choice, ComparedDetail } from "../patientComparison";

type Props = { detail: ComparedDetail; onChoose: (choice: Choice) => void };

export function ComparedDetailRow({ detail, onChoose }: Props): ReactElement {
  const { t } = useTranslation("patients");
  const { label, localText, existingText, isDifferent, canKeepBoth } = detail;

  function renderOption(choice: Choice, text: string): ReactElement {
    const isSelected = detail.choice === choice;
    return (
      <Touchable
        role="radio"
        label={choice === "both" ? text : `${t(`comparisonColumn.${choice}`)}: ${text}`}
        aria-checked={isSelected}
        onPress={() => onChoose(choice)}
        style={[styles.option, choice !== "both" && styles.cell, isSelected && styles.selected]}
      >
        <Icon
          name={isSelected ? "radio-button-on" : "radio-button-off"}
          color={isSelected ? "primary" : "textSecondary"}
          size={18}
        />
        <AppText variant="label" color="text" style={styles.cell}>
          {text}
        </AppText>
      </Touchable>
    );
  }

  if (!isDifferent) {
    return (
      <View style={styles.detail}>
        <AppText variant="secondary">{label}</AppText>
        <Row alignTop>
          <AppText variant="label" color="text" style={styles.cell}>
            {localText}
          </AppText>
          <AppText variant="label" color="text" style={styles.cell}>
            {existingText}
          </AppText>
        </Row>
      </View>
    );
  }
  return (
    <View role="radiogroup" aria-label={label} style={styles.detail}>
      <AppText variant="secondary" color={detail.choice ? "textSecondary" : "warning"}>
        {detail.choice ? label : t("comparison.chooseOne", { label })}
      </AppText>
      <Row style={styles.options}>
        {renderOption("local", localText || t("comparison.emptyValue"))}
        {renderOption("existing", existingText || t("comparison.emptyValue"))}
      </Row>
      {canKeepBoth && renderOption("both", t("comparison.keepBoth"))}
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
  selected: { backgroundColor: colors.primaryTint, borderColor: colors.primary },
});
