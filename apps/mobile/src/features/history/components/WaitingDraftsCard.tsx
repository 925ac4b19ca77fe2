import { useNavigation } from "@react-navigation/native";
import { formatShortDate, joinParts } from "@rubrica/clinical/common";
import type { DocumentHistoryEntry } from "@rubrica/clinical/history";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "../../../components/buttons/Button";
import { ListRow } from "../../../components/lists/ListRow";
import { Card } from "../../../components/primitives/Card";
import { useToday } from "../../../store/hooks";
import type { MainNavigation } from "../../../types/navigation";
import { mergeDatedRows } from "../../../utils/mergeRows";
import { useConflictCopyLabel } from "../../documents/hooks/useConflictCopyLabel";
import { useRowChanges } from "../../sync/hooks/useRowChanges";
import { isDocumentChange } from "../../sync/rowChanges";
import { useHistoryQueryState } from "../api";

const MAX_VISIBLE_DRAFT_COUNT = 3;

type Props = { patientId: string; onShowAll: () => void };

export function WaitingDraftsCard({ patientId, onShowAll }: Props): ReactElement | null {
  const navigation = useNavigation<MainNavigation>();
  const today = useToday();
  const getCopyLabel = useConflictCopyLabel();
  const firstPage = useHistoryQueryState({ patientId }).currentData?.pages[0];
  const changes = useRowChanges(firstPage?.loadedAt, patientId).filter(isDocumentChange);
  const drafts = mergeDatedRows<DocumentHistoryEntry>(firstPage?.overview?.drafts ?? [], changes);
  if (drafts.length === 0) return null;

  return (
    <Card
      role="region"
      aria-label="Waiting drafts"
      title={drafts.length === 1 ? "1 draft" : `${drafts.length} drafts`}
      action={
        drafts.length > 1 && (
          <Button
            compact
            variant="tinted"
            label="Sign together"
            onPress={() => navigation.navigate("SignTogether", { patientId })}
          />
        )
      }
    >
      <View>
        {drafts.slice(0, MAX_VISIBLE_DRAFT_COUNT).map((draft) => (
          <ListRow
            key={draft.id}
            flat
            title={draft.label}
            subtitle={joinParts([
              getCopyLabel(draft) ??
                (draft.date < today && `Started ${formatShortDate(draft.date)}`),
              draft.summary,
            ])}
            onPress={() => navigation.navigate("DocumentWizard", { draftId: draft.id })}
          />
        ))}
        {drafts.length > MAX_VISIBLE_DRAFT_COUNT && (
          <Button compact variant="link" label="All drafts" onPress={onShowAll} />
        )}
      </View>
    </Card>
  );
}
