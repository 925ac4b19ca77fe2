import type { DocumentFilters, DocumentListItem } from "@rubrica/clinical/documents";
import { useMemo } from "react";
import type { PagedQuery } from "../../../components/PagedList";
import { useToday } from "../../../store/hooks";
import { useUnsyncedEntries } from "../../sync/hooks/useUnsyncedEntries";
import { useListDocumentsInfiniteQuery } from "../api";
import { toDocumentListItem } from "../toDocumentListItem";
import { useDiscardedDraftIds } from "./useDiscardedDraftIds";

type DocumentList = {
  documents: DocumentListItem[];
  query: PagedQuery;
};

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

/**
 * The server's rows for `serverFilters`, with this phone's unsynced drafts added, updated or
 * removed. `localFilters` then applies to every row.
 */
export function useDocumentList(
  serverFilters: DocumentFilters,
  localFilters: DocumentFilters = serverFilters,
): DocumentList {
  const query = useListDocumentsInfiniteQuery(serverFilters);
  const unsyncedDrafts = useUnsyncedEntries("draft");
  const discardedIds = useDiscardedDraftIds();
  const today = useToday();
  const pages = query.currentData?.pages;
  const { status, type, patientId, from, to } = localFilters;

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
