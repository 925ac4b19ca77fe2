import type { CalendarDate } from "@rubrica/clinical/common";
import {
  describeDocument,
  type DocumentFilters,
  type DocumentListItem,
} from "@rubrica/clinical/documents";
import { useMemo, type ComponentProps } from "react";
import type { PagedList } from "../../../components/PagedList";
import { useToday } from "../../../store/hooks";
import type { DraftEntry } from "../../../store/outboxEntries";
import { useUnsyncedEntries } from "../../sync/hooks/useUnsyncedEntries";
import { useListDocumentsInfiniteQuery, type DocumentListArguments } from "../api";
import { useDiscardedDraftIds } from "./useDiscardedDraftIds";

type DocumentList = {
  documents: DocumentListItem[];
  query: ComponentProps<typeof PagedList>["query"];
};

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

function matchesFilters(document: DocumentListItem, filters: DocumentFilters): boolean {
  const { status, type, patientId, from, to } = filters;
  return (
    (!status || document.status === status) &&
    (!type || document.type === type) &&
    (!patientId || document.patientId === patientId) &&
    (!from || document.date >= from) &&
    (!to || document.date <= to)
  );
}

/** The server's rows, with this phone's unsynced drafts added, updated or removed. */
export function useDocumentList(listArguments: DocumentListArguments): DocumentList {
  const query = useListDocumentsInfiniteQuery(listArguments);
  const unsyncedDrafts = useUnsyncedEntries("draft");
  const discardedIds = useDiscardedDraftIds();
  const today = useToday();
  const pages = query.currentData?.pages;
  const { status, type, patientId, from, to } = listArguments;

  const documents = useMemo(() => {
    const serverRows = (pages ?? [])
      .flatMap((page) => page.items)
      .filter((row) => row.status !== "draft" || !discardedIds.includes(row.id));
    const newRows = unsyncedDrafts
      .filter((draft) => !serverRows.some((row) => row.id === draft.id))
      .map((draft) => toDocumentListItem(draft, today))
      .reverse();
    const updatedRows = serverRows.map((row) => {
      const draft = unsyncedDrafts.find(({ id }) => id === row.id);
      return draft && row.status === "draft" ? toDocumentListItem(draft, row.date) : row;
    });
    return [...newRows, ...updatedRows].filter((row) =>
      matchesFilters(row, { status, type, patientId, from, to }),
    );
  }, [pages, unsyncedDrafts, discardedIds, today, status, type, patientId, from, to]);

  return { documents, query };
}
