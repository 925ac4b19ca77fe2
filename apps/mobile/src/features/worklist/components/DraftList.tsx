import { useNavigation } from "@react-navigation/native";
import { formatShortDate, joinParts } from "@rubrica/clinical/common";
import { describeDocumentRow, type DocumentListItem } from "@rubrica/clinical/documents";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { PagedList } from "../../../components/lists/PagedList";
import { useLanguage } from "../../../i18n/language";
import type { MainNavigation } from "../../../types/navigation";
import { useConflictCopyLabel } from "../../documents/hooks/useConflictCopyLabel";
import { useSyncBadge } from "../../sync/hooks/useSyncBadge";
import { useUnsignedDrafts } from "../hooks/useWorklist";
import { DiscardDraftSheet } from "./DiscardDraftSheet";
import { EmptyWorklistCard } from "./EmptyWorklistCard";
import { WorklistCard } from "./WorklistCard";

type RowProps = { draft: DocumentListItem; onDiscard: () => void };

function DraftRow({ draft, onDiscard }: RowProps): ReactElement {
  const { t } = useTranslation(["worklist", "common"]);
  const language = useLanguage();
  const navigation = useNavigation<MainNavigation>();
  const getCopyLabel = useConflictCopyLabel();
  const syncBadge = useSyncBadge(draft.id);
  const { label, summary } = describeDocumentRow(draft, language);
  const rowName = `${draft.patientName}, ${label}`;

  function openDraft(): void {
    navigation.navigate("DocumentWizard", { draftId: draft.id });
  }

  return (
    <WorklistCard
      patientName={draft.patientName}
      description={joinParts([label, summary], "\n")}
      remark={joinParts([
        formatShortDate(draft.date, language),
        getCopyLabel(draft),
        syncBadge?.label,
      ])}
      onPress={openDraft}
    >
      <Button
        grow
        compact
        variant="tinted"
        label={t("common:actions.continue")}
        accessibleName={`${t("common:actions.continue")}, ${rowName}`}
        onPress={openDraft}
      />
      <Button
        grow
        compact
        variant="outlined"
        label={t("common:actions.discard")}
        accessibleName={`${t("common:actions.discard")}, ${rowName}`}
        onPress={onDiscard}
      />
    </WorklistCard>
  );
}

export function DraftList(): ReactElement {
  const { t } = useTranslation("worklist");
  const { items, query } = useUnsignedDrafts();
  const [draftToDiscard, setDraftToDiscard] = useState<DocumentListItem | null>(null);
  return (
    <>
      <PagedList
        query={query}
        subject={t("drafts.subject")}
        data={items}
        renderItem={({ item }) => (
          <DraftRow draft={item} onDiscard={() => setDraftToDiscard(item)} />
        )}
        emptyState={<EmptyWorklistCard name="drafts" />}
      />
      {draftToDiscard && (
        <DiscardDraftSheet draft={draftToDiscard} onClose={() => setDraftToDiscard(null)} />
      )}
    </>
  );
}
