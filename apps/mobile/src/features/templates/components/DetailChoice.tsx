import { getSentenceAround, type PatientDetail } from "@rubrica/clinical/patientDetails";
import type { ReviewChoice } from "@rubrica/clinical/templates";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ChoiceChips, type ChoiceOption } from "../../../components/fields/ChoiceChips";
import { AppText } from "../../../components/primitives/AppText";
import { useLanguage } from "../../../i18n/language";
import { colors, spacing } from "../../../theme";
import { HighlightedText } from "./HighlightedText";

type Props = {
  id: string;
  detail: PatientDetail;
  /** The whole text that `detail` is part of. */
  text: string;
  choice: ReviewChoice | undefined;
  /** The merge field or blank that replaces `detail`, once that is chosen. */
  placeholder: string | undefined;
  error: string | undefined;
  onChoose: (id: string, choice: ReviewChoice) => void;
};

export function DetailChoice({
  id,
  detail,
  text,
  choice,
  placeholder,
  error,
  onChoose,
}: Props): ReactElement {
  const { t } = useTranslation(["templates", "common"]);
  const language = useLanguage();
  const { before, after } = getSentenceAround(text, detail);
  const label = detail.label[language];
  const replacement = "mergeFieldName" in detail ? "mergeField" : "blank";
  const options: ChoiceOption<ReviewChoice>[] = [
    { label: t("common:actions.keep"), value: "keep" },
    { label: t(`replacementOptions.${replacement}`), value: "change" },
  ];
  return (
    <View style={styles.detail}>
      <AppText variant="overline">{label}</AppText>
      <HighlightedText
        text={before + detail.text + after}
        ranges={[{ startIndex: before.length, endIndex: before.length + detail.text.length }]}
        tone={choice ? "primary" : "warning"}
      />
      <ChoiceChips
        hideLabel
        label={`${label}: ${detail.text}`}
        options={options}
        value={choice}
        hint={placeholder && t(`replacementHints.${replacement}`, { placeholder })}
        error={error}
        onChange={(newChoice) => onChoose(id, newChoice)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  detail: {
    gap: spacing.xs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xxs,
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
  },
});
