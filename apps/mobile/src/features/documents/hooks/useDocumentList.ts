import type { DocumentFilters, DocumentListItem } from "@rubrica/clinical/documents";
import { matchesTextSearch, parseTextSearch } from "@rubrica/clinical/history";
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

/** Unlike the server, the phone cannot search a document's whole body. */
function matchesSearch({ patientName, label, summary }: DocumentListItem, q = ""): boolean {
  return q === "" || matchesTextSearch(`${patientName} ${label} ${summary}`, parseTextSearch(q));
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
  const { q, status, type, patientId, from, to } = localFilters;
  const isSearchedByServer = serverFilters.q === q;

  const documents = useMemo(() => {
    const serverRows = (pages ?? [])
      .flatMap((page) => page.items)
      .filter((row) => row.status !== "draft" || !discardedIds.includes(row.id))
      .filter((row) => isSearchedByServer || matchesSearch(row, q));
    const newRows = unsyncedDrafts
      .filter((draft) => !serverRows.some((row) => row.id === draft.id))
      .map((draft) => toDocumentListItem(draft, today))
      .filter((row) => matchesSearch(row, q))
      .reverse();
    const updatedRows = serverRows.map((row) => {
      const draft = unsyncedDrafts.find(({ id }) => id === row.id);
      return draft && row.status === "draft" ? toDocumentListItem(draft, row.date) : row;
    });
    return [...newRows, ...updatedRows].filter((row) =>
      matchesFilters(row, { status, type, patientId, from, to }),
    );
  }, [
    pages,
    unsyncedDrafts,
    discardedIds,
    today,
    isSearchedByServer,
    q,
    status,
    type,
    patientId,
    from,
    to,
  ]);

  return { documents, query };
}
