import { joinParts } from "@rubrica/clinical/common";
import type { ReactElement } from "react";
import { Button } from "../../../components/buttons/Button";
import { AlertCard } from "../../../components/feedback/AlertCard";
import { useAppDispatch } from "../../../store/hooks";
import { removeItem } from "../../../store/outboxSlice";
import { useUnsyncedItems } from "../hooks/useUnsyncedItems";

/** Without `patientId`, the notices of every patient show, each with the patient's name. */
type Props = { patientId?: string };

export function ConflictNotices({ patientId }: Props): ReactElement[] {
  const dispatch = useAppDispatch();
  return useUnsyncedItems("conflictNotice")
    .filter(({ content }) => !patientId || content.patientId === patientId)
    .map(({ id, content }) => (
      <AlertCard
        key={id}
        tone="warning"
        title={content.title}
        message={joinParts([!patientId && content.patientName, content.message], "\n")}
      >
        <Button
          compact
          variant="outlined"
          label="Got it"
          onPress={() => dispatch(removeItem(id))}
        />
      </AlertCard>
    ));
}
