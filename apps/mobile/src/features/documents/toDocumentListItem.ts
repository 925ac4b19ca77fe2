import type { CalendarDate } from "@rubrica/clinical/common";
import { describeDocument, type DocumentListItem } from "@rubrica/clinical/documents";
import type { DraftEntry } from "../../store/outboxEntries";

export function toDocumentListItem(
  { id, content }: DraftEntry,
  date: CalendarDate,
): DocumentListItem {
  const { body, patientId, patientName } = content;
  const { label, summary } = describeDocument(body);
  return {
    id,
    patientId,
    patientName,
    type: body.type,
    kind: body.kind,
    status: "draft",
    label,
    summary,
    date,
  };
}
