import { getSentenceAround, type PatientDetail } from "@rubrica/clinical/patientDetails";
import type { ReviewChoice } from "@rubrica/clinical/templates";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ChoiceChips, type ChoiceOption } from "../../../components/fields/ChoiceChips";
import { AppText } from "../../../components/primitives/AppText";
import { colors, spacing } from "../../../theme";
import { HighlightedText } from "./HighlightedText";

const MERGE_OPTIONS: ChoiceOption<ReviewChoice>[] = [
  { label: "Keep", value: "keep" },
  { label: "Use merge field", value: "change" },
];
const BLANK_OPTIONS: ChoiceOption<ReviewChoice>[] = [
  { label: "Keep", value: "keep" },
  { label: "Ask each time", value: "change" },
];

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

export const DetailChoice = memo(function DetailChoice({
  id,
  detail,
  text,
  choice,
  placeholder,
  error,
  onChoose,
}: Props): ReactElement {
  const { before, after } = getSentenceAround(text, detail);
  const isMergeField = "mergeFieldName" in detail;
  const outcome = isMergeField ? "filled in from each record" : "a blank that you fill in";
  return (
    <View style={styles.detail}>
      <AppText variant="overline">{detail.label}</AppText>
      <HighlightedText
        text={before + detail.text + after}
        ranges={[{ startIndex: before.length, endIndex: before.length + detail.text.length }]}
        tone={choice ? "primary" : "warning"}
      />
      <ChoiceChips
        hideLabel
        label={`${detail.label}: ${detail.text}`}
        options={isMergeField ? MERGE_OPTIONS : BLANK_OPTIONS}
        value={choice}
        hint={placeholder && `Becomes ${placeholder}, ${outcome}.`}
        error={error}
        onChange={(newChoice) => onChoose(id, newChoice)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  detail: {
    gap: spacing.xs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xxs,
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
  },
});
