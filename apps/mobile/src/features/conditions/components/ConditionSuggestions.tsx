import { joinParts } from "@rubrica/clinical/common";
import {
  CONDITION_STATUS_LABELS,
  suggestConditions,
  type ConditionSuggestion,
} from "@rubrica/clinical/conditions";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/primitives/AppText";
import { Touchable } from "../../../components/primitives/Touchable";
import { useLanguage } from "../../../i18n/language";
import { useProfessional } from "../../../store/hooks";
import { colors, radii, spacing } from "../../../theme";
import { useConditions } from "../hooks/useConditions";
import { PrivateBadge } from "./PrivateBadge";

type Props = {
  text: string;
  /** This patient's own conditions come first. Null suggests from the catalogue alone. */
  patientId: string | null;
  requiresCode?: boolean;
  onSelect: (suggestion: ConditionSuggestion) => void;
};

export function ConditionSuggestions({
  text,
  patientId,
  requiresCode,
  onSelect,
}: Props): ReactElement | null {
  const { t } = useTranslation("conditions");
  const language = useLanguage();
  const { documentLanguage } = useProfessional();
  const { conditions } = useConditions(patientId);
  const suggestions = suggestConditions(text, {
    language: documentLanguage,
    ownConditions: conditions,
    requiresCode,
  });
  if (suggestions.length === 0) return null;

  function renderSuggestion(suggestion: ConditionSuggestion, index: number): ReactElement {
    const { name, kind, icdCode, matchedTerm, ownCondition } = suggestion;
    const remark = joinParts([
      ownCondition && t("suggestions.own"),
      ownCondition?.status === "resolved" && CONDITION_STATUS_LABELS[kind].resolved[language],
      matchedTerm,
    ]);
    const isPrivate = ownCondition?.isPrivate;
    return (
      <Touchable
        key={ownCondition?.id ?? name}
        role="button"
        label={joinParts([name, icdCode, remark, isPrivate && t("fields.private")], ", ")}
        onPress={() => onSelect(suggestion)}
        style={[styles.row, index > 0 && styles.divided]}
      >
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{name}</AppText>
          {remark ? <AppText variant="secondary">{remark}</AppText> : null}
          {isPrivate && <PrivateBadge />}
        </View>
        <AppText variant="label" color="primary">
          {icdCode}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View role="group" aria-label={t("suggestions.label")} style={styles.list}>
      {suggestions.map(renderSuggestion)}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.page,
    borderRadius: radii.control,
  },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm, paddingVertical: spacing.xs },
  divided: { borderTopWidth: 1, borderTopColor: colors.cardBorder },
  texts: { flex: 1, alignItems: "flex-start" },
});
