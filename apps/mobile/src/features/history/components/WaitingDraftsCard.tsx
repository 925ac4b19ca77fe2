import { useNavigation } from "@react-navigation/native";
import { formatShortDate, joinParts } from "@rubrica/clinical/common";
import { describeHistoryEntry, type DocumentHistoryEntry } from "@rubrica/clinical/history";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../../components/buttons/Button";
import { ListRow } from "../../../components/lists/ListRow";
import { Card } from "../../../components/primitives/Card";
import { useLanguage } from "../../../i18n/language";
import { useHistoryQueryState } from "../../../store/historyQuery";
import { useToday } from "../../../store/hooks";
import type { MainNavigation } from "../../../types/navigation";
import { mergeDatedRows } from "../../../utils/mergeRows";
import { useConflictCopyLabel } from "../../documents/hooks/useConflictCopyLabel";
import { useRowChanges } from "../../sync/hooks/useRowChanges";
import { isDocumentChange } from "../../sync/rowChanges";

const MAX_VISIBLE_DRAFT_COUNT = 3;

type Props = { patientId: string; onShowAll: () => void };

export function WaitingDraftsCard({ patientId, onShowAll }: Props): ReactElement | null {
  const { t } = useTranslation("history");
  const language = useLanguage();
  const navigation = useNavigation<MainNavigation>();
  const today = useToday();
  const getCopyLabel = useConflictCopyLabel();
  const firstPage = useHistoryQueryState({ patientId }).currentData?.pages[0];
  const changes = useRowChanges(firstPage?.loadedAt, patientId).filter(isDocumentChange);
  const drafts = mergeDatedRows<DocumentHistoryEntry>(firstPage?.overview?.drafts ?? [], changes);
  if (drafts.length === 0) return null;

  function renderDraft(draft: DocumentHistoryEntry): ReactElement {
    const { label, summary } = describeHistoryEntry(draft, language);
    const startLabel =
      draft.date < today && t("drafts.started", { date: formatShortDate(draft.date, language) });
    return (
      <ListRow
        key={draft.id}
        flat
        title={label}
        subtitle={joinParts([getCopyLabel(draft) ?? startLabel, summary])}
        onPress={() => navigation.navigate("DocumentWizard", { draftId: draft.id })}
      />
    );
  }

  return (
    <Card
      role="region"
      aria-label={t("drafts.name")}
      title={t("drafts.count", { count: drafts.length })}
      action={
        drafts.length > 1 && (
          <Button
            compact
            variant="tinted"
            label={t("drafts.signTogether")}
            onPress={() => navigation.navigate("SignTogether", { patientId })}
          />
        )
      }
    >
      <View>
        {drafts.slice(0, MAX_VISIBLE_DRAFT_COUNT).map(renderDraft)}
        {drafts.length > MAX_VISIBLE_DRAFT_COUNT && (
          <Button compact variant="link" label={t("drafts.showAll")} onPress={onShowAll} />
        )}
      </View>
    </Card>
  );
}
