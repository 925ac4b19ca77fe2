import {
  buildRowSearchText,
  describeDocumentRow,
  type DocumentFilters,
  type DocumentListItem,
} from "@rubrica/clinical/documents";
import { matchesTextSearch, parseTextSearch } from "@rubrica/clinical/history";
import { foldName } from "@rubrica/clinical/patients";
import type { PagedQuery } from "../../../components/lists/PagedList";
import { mergeDatedRows } from "../../../utils/mergeRows";
import { useRowChanges } from "../../sync/hooks/useRowChanges";
import { isDocumentChange } from "../../sync/rowChanges";
import { useListDocumentsInfiniteQuery } from "../api";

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
function matchesSearch(document: DocumentListItem, q = ""): boolean {
  if (q === "") return true;
  const rowText = buildRowSearchText((language) => describeDocumentRow(document, language));
  const text = [document.patientName, foldName(document.patientName), rowText].join(" ");
  return matchesTextSearch(text, parseTextSearch(q));
}

/**
 * The server's rows for `serverFilters`, with this phone's later changes. `localFilters` then
 * applies to every row.
 */
export function useDocumentList(
  serverFilters: DocumentFilters,
  localFilters: DocumentFilters = serverFilters,
): DocumentList {
  const query = useListDocumentsInfiniteQuery(serverFilters);
  const pages = query.currentData?.pages;
  const changes = useRowChanges(pages?.[0]?.loadedAt);
  const { q } = localFilters;
  const isSearchedByServer = serverFilters.q === q;

  const listedRows = pages?.flatMap((page) => page.items) ?? [];
  const foundIds = new Set(isSearchedByServer ? listedRows.map(({ id }) => id) : []);
  const documents = mergeDatedRows<DocumentListItem>(listedRows, changes.filter(isDocumentChange))
    .filter((row) => matchesFilters(row, localFilters))
    .filter((row) => foundIds.has(row.id) || matchesSearch(row, q));

  return { documents, query };
}
