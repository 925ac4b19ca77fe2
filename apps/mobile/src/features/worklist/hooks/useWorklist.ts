import type { DocumentListItem } from "@rubrica/clinical/documents";
import type { WorklistItem, WorklistName } from "@rubrica/clinical/worklist";
import type { PagedQuery } from "../../../components/lists/PagedList";
import { mergeDatedRows } from "../../../utils/mergeRows";
import { useRowChanges } from "../../sync/hooks/useRowChanges";
import { isDocumentChange } from "../../sync/rowChanges";
import { useListWorklistInfiniteQuery } from "../api";
import { removeAnsweredRequests } from "../localChanges";

export type Worklist<Item> = {
  items: Item[];
  /** The number of loaded rows, before this phone's changes. */
  loadedCount: number;
  /** Undefined while the list has no data. */
  loadedAt: number | undefined;
  query: PagedQuery;
};

/** The server's rows. */
export function useWorklist<Name extends WorklistName>(
  name: Name,
  { skip = false } = {},
): Worklist<WorklistItem<Name>> {
  const query = useListWorklistInfiniteQuery(name, { skip });
  const pages = query.currentData?.pages;
  // An endpoint cannot be generic, so its rows are typed as those of any list.
  const items = (pages?.flatMap((page) => page.items) ?? []) as WorklistItem<Name>[];
  return { items, loadedCount: items.length, loadedAt: pages?.[0]?.loadedAt, query };
}

/** With the drafts that this phone wrote, issued or discarded since the list was loaded. */
export function useUnsignedDrafts(): Worklist<DocumentListItem> {
  const list = useWorklist("drafts");
  const changes = useRowChanges(list.loadedAt).filter(isDocumentChange);
  const documents = mergeDatedRows<DocumentListItem>(list.items, changes);
  return { ...list, items: documents.filter(({ status }) => status === "draft") };
}

/** Without the requests that this phone answered since the list was loaded. */
export function useAwaitedRequests({ skip = false } = {}): Worklist<DocumentListItem> {
  const list = useWorklist("awaiting", { skip });
  return { ...list, items: removeAnsweredRequests(list.items, useRowChanges(list.loadedAt)) };
}
