import { getEntryAnswerLink, isVoidEntry, type HistoryEntry } from "@rubrica/clinical/history";
import { mergeDatedRows, type RowChange } from "../../utils/mergeRows";

/** The answers that stand, once this phone's `changes` to the patient's history are applied. */
export function mergeAnswers(
  requestId: string,
  listedAnswers: HistoryEntry[],
  changes: RowChange<HistoryEntry>[],
): HistoryEntry[] {
  // A listed answer may refer to another version of the request.
  const listedIds = new Set(listedAnswers.map(({ id }) => id));
  return mergeDatedRows(listedAnswers, changes)
    .filter((entry) => listedIds.has(entry.id) || getEntryAnswerLink(entry).answersId === requestId)
    .filter((entry) => !isVoidEntry(entry));
}
