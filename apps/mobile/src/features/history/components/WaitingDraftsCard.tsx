import { useNavigation } from "@react-navigation/native";
import { formatShortDate, joinParts } from "@rubrica/clinical/common";
import { describeHistoryEntry, type DocumentHistoryEntry } from "@rubrica/clinical/history";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "../../../components/buttons/Button";
import { useIsLargeTextLayout } from "../../../components/layout/useIsLargeTextLayout";
import { AppText } from "../../../components/primitives/AppText";
import { Card } from "../../../components/primitives/Card";
import { Row } from "../../../components/primitives/Row";
import { Touchable } from "../../../components/primitives/Touchable";
import { useLanguage } from "../../../i18n/language";
import { useToday } from "../../../store/hooks";
import { colors, spacing } from "../../../theme";
import type { MainNavigation } from "../../../types/navigation";
import { useConflictCopyLabel } from "../../documents/hooks/useConflictCopyLabel";
import { useWaitingDrafts } from "../hooks/useWaitingDrafts";

const MAX_VISIBLE_DRAFT_COUNT = 3;

type Props = { patientId: string; onShowAll: () => void };

export function WaitingDraftsCard({ patientId, onShowAll }: Props): ReactElement | null {
  const { t } = useTranslation("history");
  const isLargeText = useIsLargeTextLayout();
  const language = useLanguage();
  const navigation = useNavigation<MainNavigation>();
  const today = useToday();
  const getCopyLabel = useConflictCopyLabel();
  const drafts = useWaitingDrafts(patientId);
  if (drafts.length === 0) return null;

  function renderDraft(draft: DocumentHistoryEntry): ReactElement {
    const { label, summary } = describeHistoryEntry(draft, language);
    const startLabel =
      draft.date < today && t("drafts.started", { date: formatShortDate(draft.date, language) });
    const details = joinParts([getCopyLabel(draft) ?? startLabel, summary]);
    return (
      <Touchable
        key={draft.id}
        role="button"
        label={joinParts([label, details], ", ")}
        onPress={() => navigation.navigate("DocumentWizard", { draftId: draft.id })}
        style={styles.draft}
      >
        <AppText variant="bodyStrong" numberOfLines={2}>
          {label}
          <AppText variant="secondary">{`  ${details}`}</AppText>
        </AppText>
      </Touchable>
    );
  }

  return (
    <Card role="region" aria-label={t("drafts.name")} style={styles.card}>
      <Row wrap={isLargeText} style={styles.header}>
        <AppText variant="overline" color="warning" role="heading" style={styles.title}>
          {t("drafts.count", { count: drafts.length })}
        </AppText>
        {drafts.length > 1 && (
          <Button
            compact
            variant="link"
            icon="finger-print"
            label={t("drafts.signTogether")}
            onPress={() => navigation.navigate("SignTogether", { patientId })}
          />
        )}
      </Row>
      {drafts.slice(0, MAX_VISIBLE_DRAFT_COUNT).map(renderDraft)}
      {drafts.length > MAX_VISIBLE_DRAFT_COUNT && (
        <Button compact variant="link" label={t("drafts.showAll")} onPress={onShowAll} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xxs },
  header: { marginRight: -spacing.sm },
  title: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.sm },
  draft: {
    justifyContent: "center",
    paddingVertical: 4,
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
  },
});
