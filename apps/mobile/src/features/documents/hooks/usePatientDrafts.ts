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

/** A patient's drafts with their unsynced edits: those in `documentIds`, or all of `type`. Each starts selected. */
export function usePatientDrafts(
  patientId: string,
  documentIds: string[] | undefined,
  type?: DocumentBody["type"],
): PatientDrafts {
  const list = useDocumentList({ patientId, type, status: "draft" });
  const ids = documentIds ?? list.documents.map(({ id }) => id);
  const storedQuery = useGetDocumentsByIdQuery([...ids].sort());
  const unsyncedItems = useUnsyncedItems("draft");
  const [excludedIds, setExcludedIds] = useState<string[]>([]);

  function setSelected(id: string, isSelected: boolean): void {
    setExcludedIds(
      isSelected ? excludedIds.filter((excludedId) => excludedId !== id) : [...excludedIds, id],
    );
  }

  function findDraft(id: string): DraftVersion | null {
    const item = unsyncedItems.find((candidate) => candidate.id === id);
    if (item) return { ...item.content, id, revision: null };
    const document = storedQuery.currentData?.find((candidate) => candidate.id === id);
    if (document?.status !== "draft") return null;
    const { revision, replacesId } = document;
    return { id, revision, replacesId, body: documentBodySchema.parse(document) };
  }

  const drafts = ids.flatMap((id) => findDraft(id) ?? []);
  const originals = useGetDocumentsByIdQuery(
    drafts.flatMap(({ replacesId }) => replacesId ?? []),
  ).currentData;

  if (ids.length === 0 && !list.query.currentData)
    return { drafts: null, query: list.query, setSelected };
  if (!storedQuery.currentData) return { drafts: null, query: storedQuery, setSelected };
  return {
    drafts: drafts.map((draft) => ({
      ...draft,
      isSelected: !excludedIds.includes(draft.id),
      original: originals?.find(({ id }) => id === draft.replacesId),
    })),
    query: storedQuery,
    setSelected,
  };
}
