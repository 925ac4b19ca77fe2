import { joinParts } from "@rubrica/clinical/common";
import type { ReactElement } from "react";
import { AlertCard } from "../../../components/AlertCard";
import { Button } from "../../../components/Button";
import { useAppDispatch } from "../../../store/hooks";
import { removeEntry } from "../../../store/outboxSlice";
import { useUnsyncedEntries } from "../hooks/useUnsyncedEntries";

/** Without `patientId`, the notices of every patient show, each with the patient's name. */
type Props = { patientId?: string };

export function ConflictNotices({ patientId }: Props): ReactElement[] {
  const dispatch = useAppDispatch();
  return useUnsyncedEntries("conflictNotice")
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
          onPress={() => dispatch(removeEntry(id))}
        />
      </AlertCard>
    ));
}
