import { buildNoteEntry } from "@rubrica/clinical/history";
import { useMemo } from "react";
import { useToday } from "../../../store/hooks";
import { useDiscardedDraftIds } from "../../documents/hooks/useDiscardedDraftIds";
import { toDocumentListItem } from "../../documents/toDocumentListItem";
import { useUnsyncedEntries } from "../../sync/hooks/useUnsyncedEntries";
import type { UnsyncedWork } from "../mergeUnsyncedWork";

export function useUnsyncedWork(patientId: string): UnsyncedWork {
  const today = useToday();
  const outboxEntries = useUnsyncedEntries();
  const discardedDraftIds = useDiscardedDraftIds();

  return useMemo(() => {
    const entries = outboxEntries
      .filter((entry) => entry.kind !== "patient")
      .filter((entry) => entry.content.patientId === patientId)
      .map((entry) =>
        entry.kind === "note"
          ? buildNoteEntry(entry.content.note, today)
          : { ...toDocumentListItem(entry, today), cancelReason: null },
      );
    return { entries: entries.reverse(), discardedDraftIds };
  }, [outboxEntries, discardedDraftIds, patientId, today]);
}
