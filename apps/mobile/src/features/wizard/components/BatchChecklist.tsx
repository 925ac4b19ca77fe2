import { useNavigation } from "@react-navigation/native";
import { describeDocument } from "@rubrica/clinical/documents";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/buttons/Button";
import { AlertCard } from "../../../components/feedback/AlertCard";
import { Checkbox } from "../../../components/fields/Checkbox";
import { AppText } from "../../../components/primitives/AppText";
import { Card } from "../../../components/primitives/Card";
import { Row } from "../../../components/primitives/Row";
import { useLanguage } from "../../../i18n/language";
import { colors, spacing } from "../../../theme";
import type { MainNavigation } from "../../../types/navigation";
import type { PatientContext } from "../../editors/hooks/usePatientContext";
import type { BatchItem } from "../hooks/useBatchPreview";
import type { PreviewReview } from "../hooks/usePreviewReview";
import { DraftAlerts } from "./DraftAlerts";

type Props = {
  items: BatchItem[];
  context: PatientContext;
  preview: PreviewReview;
  onSelectionChange: (id: string, isSelected: boolean) => void;
};

export function BatchChecklist({
  items,
  context,
  preview,
  onSelectionChange,
}: Props): ReactElement {
  const { t } = useTranslation(["wizard", "common"]);
  const language = useLanguage();
  const navigation = useNavigation<MainNavigation>();

  function editDraft(draftId: string): void {
    navigation.navigate("DocumentWizard", { draftId, returnOnDone: true });
  }

  function renderItem(item: BatchItem): ReactElement {
    const { id, body, isSelected, errorMessages, openQuestions } = item;
    const { label, summary } = describeDocument(body, language, context);
    return (
      <View key={id} style={styles.item}>
        <View>
          <Row>
            <View style={styles.checkbox}>
              <Checkbox
                label={label}
                isChecked={isSelected}
                onChange={(isChecked) => onSelectionChange(id, isChecked)}
              />
            </View>
            <Button
              compact
              variant="link"
              label={t("common:actions.edit")}
              accessibleName={t("checklist.editDraft", { label })}
              onPress={() => editDraft(id)}
            />
          </Row>
          {summary ? (
            <AppText variant="secondary" numberOfLines={2} style={styles.summary}>
              {summary}
            </AppText>
          ) : null}
        </View>
        {isSelected && errorMessages.length > 0 && (
          <AlertCard
            tone="warning"
            title={t("checklist.incomplete")}
            message={errorMessages.join("\n")}
          />
        )}
        {isSelected && openQuestions.length > 0 && (
          <AlertCard
            tone="warning"
            title={t("checklist.unanswered")}
            message={openQuestions.map(({ text }) => text[language]).join("\n")}
          >
            <Button
              compact
              variant="outlined"
              label={t("checklist.answer")}
              onPress={() => editDraft(id)}
            />
          </AlertCard>
        )}
        <DraftAlerts documentId={id} allergyTags={context.patient.allergies} preview={preview} />
      </View>
    );
  }

  return (
    <Card title={t("checklist.title")} subtitle={t("checklist.subtitle")}>
      {items.map(renderItem)}
    </Card>
  );
}

const styles = StyleSheet.create({
  item: {
    gap: spacing.sm,
    paddingTop: spacing.xxs,
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
  },
  checkbox: { flex: 1 },
  // Aligned under the checkbox's label.
  summary: { paddingLeft: spacing.xl + spacing.sm },
});
