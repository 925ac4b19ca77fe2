import {
  documentBodySchema,
  type ClinicalDocument,
  type DocumentBody,
} from "@rubrica/clinical/documents";
import { useState } from "react";
import type { LoadQuery } from "../../../components/feedback/LoadStateCard";
import { useUnsyncedItems } from "../../../store/outboxHooks";
import { useGetDocumentsByIdQuery } from "../api";
import { useDocumentList } from "./useDocumentList";

export type PatientDraft = {
  id: string;
  /** Null while the latest content is only on this phone. */
  revision: number | null;
  body: DocumentBody;
  replacesId: string | null;
  original: ClinicalDocument | undefined;
  isSelected: boolean;
};

type DraftVersion = Pick<PatientDraft, "id" | "revision" | "body" | "replacesId">;

type PatientDrafts = {
  drafts: PatientDraft[] | null;
  query: LoadQuery;
  setSelected: (id: string, isSelected: boolean) => void;
};

/**
 * A patient's drafts of `type`, with their unsynced edits. Those in `documentIds`, or all without
 * it, come first and start selected.
 */
export function usePatientDrafts(
  patientId: string,
  documentIds: string[] | undefined,
  type?: DocumentBody["type"],
): PatientDrafts {
  const list = useDocumentList({ patientId, type, status: "draft" });
  const ids = documentIds ?? list.documents.map(({ id }) => id);
  const storedQuery = useGetDocumentsByIdQuery([...ids].sort());
  const otherIds = list.documents.map(({ id }) => id).filter((id) => !ids.includes(id));
  // A query of their own, so that one that cannot load offline does not hold up the selected ones.
  const otherQuery = useGetDocumentsByIdQuery([...otherIds].sort());
  const unsyncedItems = useUnsyncedItems("draft");
  const [selectionById, setSelectionById] = useState<Record<string, boolean>>({});
  const storedDocuments = [...(storedQuery.currentData ?? []), ...(otherQuery.data ?? [])];

  function setSelected(id: string, isSelected: boolean): void {
    setSelectionById({ ...selectionById, [id]: isSelected });
  }

  function findDraft(id: string): DraftVersion | null {
    const item = unsyncedItems.find((candidate) => candidate.id === id);
    if (item) return { ...item.content, id, revision: null };
    const document = storedDocuments.find((candidate) => candidate.id === id);
    if (document?.status !== "draft") return null;
    const { revision, replacesId } = document;
    return { id, revision, replacesId, body: documentBodySchema.parse(document) };
  }

  const drafts = [...ids, ...otherIds].flatMap((id) => findDraft(id) ?? []);
  const originals = useGetDocumentsByIdQuery(
    drafts.flatMap(({ replacesId }) => replacesId ?? []),
  ).currentData;

  if (ids.length === 0 && !list.query.currentData)
    return { drafts: null, query: list.query, setSelected };
  if (!storedQuery.currentData) return { drafts: null, query: storedQuery, setSelected };
  return {
    drafts: drafts.map((draft) => ({
      ...draft,
      isSelected: selectionById[draft.id] ?? ids.includes(draft.id),
      original: originals?.find(({ id }) => id === draft.replacesId),
    })),
    query: { ...storedQuery, isFetching: storedQuery.isFetching || otherQuery.isFetching },
    setSelected,
  };
}
